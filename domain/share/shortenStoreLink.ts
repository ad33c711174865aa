/** Parameters that only tell a shop where its visitor came from. */
const TRACKING =
  /^(?:utm_\w+|gad_\w+|[dgy]clid|[gw]braid|(?:fb|ms|tt|tw)clid|igsh(?:id)?|srsltid|mc_[ce]id|_g[al])(?:=|$)/i;

type Shop = {
  /** Matches the whole of a product's address, up to its query. */
  product: RegExp;
  short: string;
  tracking: RegExp;
};

const MERCADO_LIVRE_TRACKING =
  /^(?:polycard_client|position|type|tracking_id|search_layout|sid|(?:be_)?origin|backend_model|is_advertising|ad_(?:domain|position|click_id)|deal_print_id|float_highlight|matt_\w+|reco_\w+|c_(?:id|uid|element_order|campaign|label))=/;

const SHOPS: Shop[] = [
  {
    product:
      /^https?:\/\/(?:www\.)?(amazon\.com(?:\.br)?)(?:\/[^/]+)?\/(?:dp|gp\/product|gp\/aw\/d)\/([0-9A-Z]{10})(?:\/.*)?$/,
    short: 'https://www.$1/dp/$2',
    tracking:
      /^(?:ref_?|crid|keywords|qid|sr|sprefix|dib(?:_tag)?|tag|link(?:Code|Id)|p[df]_rd_\w+|content-id|__mk_\w+|_encoding|ie|hv\w+|mcid|ufe|sp_c(?:sd|r)|spLa|aref|social_share)=/,
  },
  {
    product: /^https?:\/\/(?:www\.)?mercadolivre\.com\.br(?:\/[^/]+)?\/(u?p\/MLBU?\d+)\/?$/,
    short: 'https://www.mercadolivre.com.br/$1',
    tracking: MERCADO_LIVRE_TRACKING,
  },
  {
    product: /^https?:\/\/produto\.mercadolivre\.com\.br\/MLB-?(\d+)(?:-[^/]*)?$/,
    short: 'https://produto.mercadolivre.com.br/MLB-$1',
    tracking: MERCADO_LIVRE_TRACKING,
  },
  {
    product: /^https?:\/\/(?:www\.)?shopee\.com\.br\/(?:[^/]*-i\.|product\/)(\d+)[./](\d+)\/?$/,
    short: 'https://shopee.com.br/product/$1/$2',
    tracking: /^(?:sp_atk|xptdk|uls_trackid|d_id|mmp_pid|share_channel_code)=/,
  },
];

const SPONSORED =
  /^(https?:\/\/(?:www\.)?amazon\.com(?:\.br)?)\/(?:sspa\/click|gp\/slredirect\/[^?]*)\?(?:[^#]*&)?url=((?:%2F|\/)[^&#]*)/i;

/** The page behind one of Amazon's sponsored results. Any other link stays as it is. */
export function behindSponsored(link: string): string {
  const [, origin, path] = SPONSORED.exec(link) ?? [];
  try {
    return path ? origin + decodeURIComponent(path).replace(/\s/g, encodeURIComponent) : link;
  } catch {
    return link;
  }
}

/** The same page at a shorter address. Unknown parameters stay: they may be a size or a seller. */
export function shortenStoreLink(link: string): string {
  const [, page = link, query = '', fragment = ''] =
    /^([^?#]*)(\?[^#]*)?(#.*)?$/.exec(behindSponsored(link)) ?? [];
  const shop = SHOPS.find(({ product }) => product.test(page));

  const withoutTracking = (part: string) => {
    const kept = part
      .slice(1)
      .split('&')
      .filter((parameter) => !TRACKING.test(parameter) && !shop?.tracking.test(parameter))
      .join('&');
    return kept && part.charAt(0) + kept;
  };

  const shortPage = shop ? page.replace(shop.product, shop.short) : page;
  const short = shortPage + withoutTracking(query) + withoutTracking(fragment);
  return short.length < link.length && short.length > 'https://'.length ? short : link;
}
