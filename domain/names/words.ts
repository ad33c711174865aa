// The words by which a list tells who has paid, and a sentence differs from a name.

const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})(?![\\p{L}'’])`;
const anywhere = (...patterns: string[]) => new RegExp(`(?<!\\p{L})${anyOf(...patterns)}`, 'iu');
const atStart = (...patterns: string[]) => new RegExp(`^${anyOf(...patterns)}`, 'iu');

const NOT = 'n(?:[ãa]o)?';
const WEEKDAY = 'segunda|ter[çc]a|quarta|quinta|sexta|s[áa]bado|domingo';
const LATER = `amanh[ãa]|depois|mais tarde|hoje|at[ée]|semana|metade|parte|(?:n[ao] )?(?:dia|${WEEKDAY})`;
const SENT = '(?:j[áa] )?(?:paguei|(?:fiz|mandei|enviei) o pix|transferi|depositei)';
const PIX_DONE = 'pix (?:ok|feito|enviado|pago)';

export const PAID = anywhere(
  `(?:j[áa] |t[áa] |est[áa] )?(?:pag[oa]s?|pagou|pagaram|pgo?|quitad[oa]|recebido|acertou)`,
  `(?:j[áa] )?(?:fez|mandou|enviou) o pix|(?:j[áa] )?(?:transferiu|depositou)`,
  `${SENT}|${PIX_DONE}|ok|(?:already |has )?paid`,
);

export const UNPAID = anywhere(
  `(?:ainda )?${NOT} (?:pag\\p{L}*|pg|fez|fiz|mand\\p{L}+|envi\\p{L}+)|ainda n[ãa]o`,
  `(?:ainda )?(?:faltam?|faltando|deve|devem|devendo)|pendentes?|aguardando|em aberto|a pagar`,
  `(?:vai|vou|v[ãa]o) (?:pagar|mandar|fazer|transferir|dar)|pagar[áa]?|pag[oa] (?:${LATER})`,
  `pagou (?:s[óo] )?(?:metade|parte)|unpaid|(?:not|ha(?:s|ve)n['’]t) (?:yet )?paid|not yet`,
  '(?<=[-–:] )n[ãa]o$|pending|owes|(?:will|still to|to) pay',
);

export const DECLINED = anywhere(
  `(?:eu )?${NOT} (?:vou|vai|v[ãa]o|posso|pode|consigo|quer[o]?|participa\\p{L}*)(?! pagar (?:${LATER}))`,
  `desist\\p{L}+|saiu|sa[íi]ram|cancelou|(?:t[ôoáa]|estou|est[áa]|fico|fica) (?:de )?fora`,
  `(?:dessa|desta) vez n[ãa]o|eu n[ãa]o$|eu passo|lista de espera|suplentes|dropped out`,
  `can['’]?t|cannot|not going|(?:i['’]m|count me) out`,
);

/** How someone says in a chat that their own money has gone. */
export const I_PAID = anywhere(SENT, PIX_DONE, '^pag[oa](?=\\P{L}*$)', '(?:^|i )paid');

/** What follows a name and tells nothing of the money. */
export const ASIDE = anywhere(
  '(?:via |no |por |em )?(?:pix|dinheiro)|confirmad[oa]|confirmou|talvez|(?<=[-–:] )sim$',
);

export const YES = /^(?:sim|s|x|yes|y|true|verdadeiro)[.!]?$/i;
export const NO = /^(?:n[ãa]o|n|no|false|falso)[.!]?$/i;

/** The first word of a line about the collection itself. */
export const DETAIL = atStart(
  'pix|chave|cpf|cnpj|celular|telefone|e-?mail|banco|ag[êe]ncia|conta|titular|favorecid[oa]|nome',
  'valor(?:es)?|pre[çc]o|(?:sub)?total|soma|saldo|meta|cotas?|arrecadado|presente|link',
  'data|dia|prazo|vencimento|hor[áa]rio|hora|local|endere[çc]o|onde|quando|obs|observa[çc][ãa]o|ps',
  'amount|price|goal|share|suggested|key|bank|date|due|deadline|where|when|note|name',
);

export const KEY_DETAIL = anywhere('pix|chave');

/** Words that no name holds. */
export const PROSE = anywhere(
  'vaquinha|rateio|caixinha|coleta|arrecada\\p{L}+|contribui\\p{L}+|pagamentos?|comprovantes?',
  'presentes?|presentinho|lembran\\p{L}+|lista|listinha|nomes|participantes|convidados|confirmados',
  'anivers[áa]rio|niver|ch[áa]|casamento|formatura|churrasco|confraterniza[çc][ãa]o|despedida',
  'festa|festinha|amigo (?:secreto|oculto)|^turma|20\\d\\d|atualiza\\p{L}+|legenda|cada|pessoas?|vagas?|reais|nubank',
  'oi+|ol[áa]|bom dia|boa (?:tarde|noite)|pessoal|gente|galera|meninas|por favor|pfv?|segue[m]?',
  'obrigad\\p{L}+|obg|valeu|beijos?|bjs?|abra[çc]os?|att|eu \\p{L}+|quem|que|qual|vamos|vou|vai|ser[áa]',
  `para|pra|at[ée]|aqui|abaixo|tamb[ée]m|todos|todo mundo|sim|n[ãa]o|${WEEKDAY}`,
  'bora|fechado|beleza|claro|topo|t[ôo] dentro|algu[ée]m',
  'list|gift|birthday|wedding|collection|each|people|everyone|hi|hello|please|thanks?|who|for',
);

/** Small words inside names. */
export const PARTICLE = /^(?:d[aeo]s?|e|and|&|\+|di|del|van|von|la)$/i;

/** What makes a number a place or a class, and not an amount. */
export const PLACE = anywhere(
  '(?:ap|apt|apto|apartamento|casa|sala|bloco|torre|turma|mesa|ramal|lote|n[º°]?)\\.? ?$',
);

/** The headings of a spreadsheet's columns. */
export const COLUMNS = {
  name: atStart(
    'nomes?|names?|participantes?|pessoas?|convidad[oa]s?|colaborador(?:es)?|alun[oa]s?|quem',
  ),
  amount: atStart('valor|cota|contribui[çc][ãa]o|quanto|total|amount|share|r\\$'),
  paid: anywhere('pag[oa]|pagou|pg|pagamento|status|situa[çc][ãa]o|paid'),
};
