import { guest } from '../guest/ptBR';
import type { share as english } from '../en/share';
import type { Translated } from '../translated';

export const share: Translated<typeof english> = {
  title: 'Compartilhar a lista',
  how: 'Como compartilhar',
  ways: {
    link: 'Link',
    text: 'Texto',
    image: 'Imagem',
    qr: 'QR code',
  },
  send: 'Enviar',
  fileName: 'lista-de-presentes',
  owner: {
    label: 'Seu nome (opcional)',
    hint: 'Aparece no topo das suas listas para os convidados. Dá para mudar em Mais.',
    continue: 'Continuar',
  },
  pixWarning: 'Quem tiver o link vê a sua chave Pix, e não dá para cancelar um link enviado.',
  unnamed: {
    warning_one:
      'Um presente ainda está sem nome. No link ou no texto, os convidados só vão ver “{{name}}”.',
    warning_other:
      '{{count}} presentes ainda estão sem nome. No link ou no texto, os convidados só vão ver códigos como “{{name}}”.',
    name_one: 'Dar nome',
    name_other: 'Dar nomes',
    image: 'Enviar como imagem, com fotos',
    anyway: 'Compartilhar assim mesmo',
  },
  link: {
    about: 'Abre em qualquer navegador, sem instalar nada. As fotos ficam no seu celular.',
    message: '🎁 {{name}}: veja a lista de presentes',
    copy: 'Copiar link',
    copied: 'Link copiado',
    long: 'Alguns apps de conversa cortam links longos como este. Se chegar incompleto, mande por e-mail ou como texto.',
    oversize:
      'Este link passa de 6 KB. Ele tem todos os presentes, mas apps de conversa podem cortá-lo: mande por e-mail ou compartilhe como texto.',
    tooLarge:
      'Esta lista é grande demais para um link: nenhum navegador conseguiria abrir. Compartilhe como texto ou divida em listas menores.',
  },
  facts: {
    units: '{{quantity}} unidades',
    group: 'Vaquinha: {{paid}} de {{goal}}',
    share: 'Cota de {{amount}}',
  },
  text: {
    copy: 'Copiar texto',
    copied: 'Texto copiado',
    asFile: 'É texto demais para uma mensagem, então ele vai como arquivo.',
  },
  image: {
    send: 'Enviar imagem',
    sendPage: 'Enviar página {{page}}',
    print: guest.print,
    preparing: 'Preparando as fotos…',
    page: 'Página {{page}} de {{pages}}',
    previous: 'Página anterior',
    next: 'Próxima página',
  },
  qr: {
    label: 'QR code da lista',
    caption: 'Aponte a câmera para abrir a lista',
    save: 'Salvar como imagem',
  },
  omitted: {
    notes: guest.omitted.notes,
    links: guest.omitted.links,
    gifts_one: '{{count}} presente de menor prioridade',
    gifts_other: '{{count}} presentes de menor prioridade',
    link: 'Para o link não passar de 6 KB, ficam de fora: {{parts}}.',
    qr: 'Para o QR code funcionar, ficam de fora: {{parts}}.',
    kept: 'O último link veio sem: {{parts}}. O que você já tinha continua aqui, como estava em {{date}}.',
    received: 'Esta cópia veio sem: {{parts}}. Peça a lista completa a quem a fez.',
  },
};
