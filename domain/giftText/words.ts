import { fold } from '../text';

// Patterns here are matched against folded text: lower case, with no accents.

const setOf = (words: string) => new Set(words.split(/\s+/));
export const wordsOf = (text: string): string[] => fold(text).match(/[a-z\d]+/g) ?? [];

/** The words of which shops' pitches and chats' greetings are made. No gift is named by these alone. */
const FILLER = setOf(`
  a o as os um uma e ou de do da dos das em no na nos nas por pra para pelo pela com sem que q so ja
  eu me meu minha meus minhas nosso nossa te seu sua voce voces vc vcs se ai aqui la agora hoje
  esse essa esses essas este esta isso isto nesse nessa neste nesta desse dessa ta tao eh mais muito
  olha olhe olhem olhada veja vejam ver confira confere conferir venha vem encontrei encontre achei
  descobri acabei encontrar gostei amei adorei quero queria acho vai gostar compre comprar compra aproveite
  garanta clique acesse corre corra saiba baixe app aplicativo site link links loja
  produto produtos item oferta ofertas promocao promo achadinho achadinhos imperdivel relampago
  incrivel incriveis barato lindo linda legal menor melhor preco precos valor apenas somente
  desconto off frete gratis parcelamento juros vista pix boleto cartao cada ate tempo limitado
  estoque sujeito alteracao entrega rapida disponivel vendido prime br brasil
  oi oii oie ola bom boa dia tarde noite gente pessoal galera meninas amigos amigas familia queridos
  queridas todos todas tudo bem segue seguem abaixo obrigado obrigada obg valeu agradeco agradecemos
  desde beijo beijos bjs bj abraco abracos carinho amor favor ok sim nao tambem tb kkk kkkk rs etc
  encaminhada encaminhado forwarded baixou
  the an this that it i you on at of for from to and is out check look what found see now buy shop
  get here deal deals product only just free shipping price sale hi hello hey everyone all thanks thank
  amazon mercado livre mercadolivre magalu magazine luiza shopee americanas aliexpress shein temu
  casas bahia`);

export const isFiller = (text: string) =>
  wordsOf(text).every((word) => FILLER.has(word)) && !/[\u0370-\u1fff\u3040-\ud7ff]/.test(text);

const PLACES = String.raw`cozinha|banheiros?|lavabo|quartos?(?: d[eoa] \w+)?|quartinho|sala(?: de \w+)?|lavanderia|area (?:de servico|externa|gourmet)|varanda|jardim|escritorio|casa|higiene|limpeza|organizacao|alimentacao|amamentacao|passeio|(?:hora do )?(?:banho|sono)|saude|farmacia|farmacinha|seguranca|maternidade|decoracao|mesa posta|cama,? (?:mesa )?e banho|eletros?|eletrodomesticos|eletroportateis|eletronicos|utensilios(?: de cozinha)?|utilidades|moveis|vestuario|beleza|lazer|outros|diversos|extras|kitchen|bathroom|bedroom|living room|laundry|nursery|feeding|decor|electronics|other`;
const KINDS = String.raw`livros|roupas|roupinhas|brinquedos|jogos|games|fraldas|calcados|sapatos|acessorios|maquiagem|perfumes|papelaria|tecnologia|esportes?|viagem|enxoval|mimos|bebe|mamae|cama|mesa|bar|churrasco|books|clothes|toys`;
const topic = (words: string) =>
  new RegExp(
    `^(?:(?:itens )?(?:para|pra|pro|de|da|do) (?:[ao] )?)?(?:${words})(?:(?: e | and | ?[/&,] ?)(?:${PLACES}|${KINDS}))*$`,
  );
const PLACE = topic(PLACES);
const KIND = topic(KINDS);

/** "Cozinha" is never a gift. */
export const isPlace = (text: string) => PLACE.test(fold(text));
/** "Livros" may be a gift or a heading. */
export const isKind = (text: string) => KIND.test(fold(text));
/** "Para o dia a dia" heads a section. */
export const isPurpose = (text: string) => /^(?:para|pra|pro|for)(?: \S+){1,5}$/i.test(text);

const TITLE =
  /^(?:(?:a |o )?(?:minha|meu|noss[ao]|my|our) )?(?:lista|listinha|wish ?list|gift (?:list|ideas)|sugest(?:ao|oes)|(?:ideias|dicas|opcoes)(?: de presente|$)|presentes|presente$|itens$|desejos|pedidos|(?:o que|coisas (?:que|pra|para)) |(?:eu )?(?:quero|queria|preciso)(?: de| ganhar| comprar)?$|enxoval d[aeo]|cotas d[aeo] |aniversario|niver|casamento|bodas|natal(?: \d| d[aeo]|$)|amigo (?:secreto|oculto)|open house|baby shower|cha(?: d[ao] | de (?:bebe|panela|fralda|casa|cozinha|lingerie)|[ -](?:bar|revelacao|rifa))|casa nova|dia d[ao]s )|\b(?:wish ?list|registry|faz \d+|que (?:eu )?(?:quero|queria|preciso)|(?:birthday|christmas|wedding|shower) list|lista de (?:presentes|desejos|casamento))\b/;

export const isTitle = (text: string) => TITLE.test(fold(text));

const ANNOUNCEMENT = [
  /^(?:traje|tema|cores|paleta(?: de cores)?|banco|conta|titular|codigo|atencao|importante) ?:/,
  /^(?:chave(?: pix)?|pix|data|dia|hora|horario|local|endereco|onde|quando|contato|tel|telefone|whats(?:app)?|zap|cpf|agencia|cupom|p\.?s\.?|rsvp|date|time|when|where|address|(?:sub|valor )?total(?: geral| estimado)?)(?: ?[:=(]| [-–—] | ?r\$| \d|$)/,
  /\b(?:chave pix|pix ?:|use o cupom|cole este texto|confirm\w+ (?:sua |a )?presenca)|\S@[a-z]|\(\d\d\) ?9?\d{4}-?\d{4}|\bcep:? \d/,
  /\bsujeit[oa]s? a (?:alterac|disponib|estoque)|^(?:[ao]s? )?(?:promoc|oferta|preco|valor|estoque)\w* (?:e \w+ )?(?:podem? |valid[oa]s? )|\blinks? de afiliad|^#?(?:anuncio|publi|publicidade)$/,
  /^(?:rua|av\.?|avenida|alameda|travessa|estrada|rodovia) .*\d/,
  /^(?:(?:segunda|terca|quarta|quinta|sexta)(?:-feira)?|sabado|domingo|saturday|sunday)(?:$|,| (?:dia |as |- )?\d)/,
  /^\d{1,2}\/\d\d(?:\/\d{2,4})?(?:$|[ ,]+(?:as|a partir|-|\d|\())|^\d{1,2} de (?:jan|fev|marco|abr|maio|jun|jul|ago|set|out|nov|dez)|^(?:as |a partir das )?\d{1,2}(?:h|:\d\d)\w*$/,
];

/** A date, an address, a Pix key, a total. */
export function isAnnouncement(text: string) {
  const folded = fold(text);
  return ANNOUNCEMENT.some((pattern) => pattern.test(folded));
}

const SHOP_LABEL =
  /^(?:(?:frete|entrega (?:gratis|rapida|em|ate|prevista)|vendido|enviado|item adicionado|adicionar a|salvar para)o? |(?:excluir|remover|compartilhar)$)|^\(?\+?\d[\d.,]* ?(?:mil )?(?:de 5 estrelas|avaliacoes|vendidos)\b/;

/** A button, a rating or a word on delivery, copied from a shop's page along with its products. */
export const isShopLabel = (text: string) => SHOP_LABEL.test(fold(text));

const SPEECH =
  /^(?:oi+e?|ola|bom dia|boa (?:tarde|noite)|gente|pessoal|meninas|querid[oa]s|segue|seguem|obrigad[oa]|muito obrigad[oa]|agradec\w+|beijos?|bjs|com (?:carinho|amor)|esper(?:o|amos)|cont(?:o|amos) com|quem|escolham?|coloquem?|marquem?|avisem?|me avis\w+|favor|por favor|nao (?:precisa|esque\w+)|fiquem?|qualquer (?:coisa|duvida)|se (?:quiser|preferir|puder|alguem)|caso (?:queira|prefira|nao|alguem)|vou|vamos|estou|estamos|fiz|fizemos|montei|aqui (?:esta|vai)|enviado d[eo]|hi|hello(?! kitty)|hey|thanks?|please|here(?:'s| is| are)|sent from)\b(?! mexeu)|\b(?:voces|vcs|sua presenca)\b|\?$/;

/** With no capital or number after its first word, which a product's title would have. */
const EXCLAMATION = /^\S+(?: [^\sA-Z\d]+){3,}!$/;

/** Something said to the readers. */
export const isSpeech = (text: string) => SPEECH.test(fold(text)) || EXCLAMATION.test(text);
