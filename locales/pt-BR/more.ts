import type { more as english } from '../en/more';
import type { Translated } from '../translated';

export const more: Translated<typeof english> = {
  subtitle: 'Seu plano, dados e preferências',
  subscribed: 'Ativo',
  notSubscribed: 'Mais espaço e nada de anúncios',
  data: 'Seus dados',
  preferences: 'Preferências',
  about: 'Sobre',
  language: 'Idioma',
  appearance: 'Aparência',
  choice: {
    system: 'Igual ao celular',
    light: 'Clara',
    dark: 'Escura',
  },
  name: {
    title: 'Seu nome',
    label: 'Nome nas listas compartilhadas',
    unset: 'Aparece nas listas que você compartilha',
    hint: 'Opcional. Os links já enviados continuam com o nome antigo.',
  },
  Privacy: {
    title: 'Privacidade',
    sections: {
      phone: {
        title: 'Seus dados ficam aqui',
        body: 'Não há conta nem servidor. Listas, fotos e todo o resto ficam neste celular, fora do backup em nuvem do aparelho.',
      },
      links: {
        title: 'O link leva a lista',
        body: 'Quem tiver o link vê os presentes, o seu nome e os dados do Pix, e não dá para cancelar um link. Ele não leva fotos nem os nomes de quem contribuiu.',
      },
      backups: {
        title: 'O backup não é criptografado',
        body: 'O arquivo só vai para onde você mandar. Guarde em um lugar seguro.',
      },
      camera: {
        title: 'Câmera e leitura de códigos',
        body: 'As fotos são guardadas sem a localização. Os códigos são lidos no próprio celular. No Android, a leitura usa o ML Kit, que envia ao Google dados de diagnóstico, mas não as imagens.',
      },
      purchases: {
        title: 'Compras e anúncios',
        body: 'O app pergunta à sua loja de aplicativos se você tem o Premium e nunca vê seus dados de pagamento. O espaço de publicidade não se conecta a nenhuma rede de anúncios.',
      },
    },
  },
  Terms: {
    title: 'Termos de uso',
    sections: {
      subscription: {
        title: 'A assinatura',
        body: 'O Premium é mensal ou anual, cobrado pela sua loja de aplicativos no preço mostrado antes da compra. Ele é renovado até você cancelar na loja, e os reembolsos seguem as regras dela.',
      },
      lapse: {
        title: 'Se o Premium acabar',
        body: 'Nada é apagado. Os registros mais antigos, dentro dos limites gratuitos, continuam editáveis. O resto você ainda pode ver, exportar e excluir.',
      },
      pix: {
        title: 'Pagamentos por Pix',
        body: 'O app só gera os códigos Pix. Ele não movimenta dinheiro nem confirma pagamentos. Confira o nome de quem recebe no app do seu banco antes de pagar.',
      },
      data: {
        title: 'Seus dados',
        body: 'Não guardamos nenhuma cópia, então não conseguimos recuperar dados perdidos nem um PIN esquecido. Exporte backups com frequência.',
      },
    },
  },
};
