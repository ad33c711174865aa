/** A web search for a barcode. Nothing is sent until someone opens it. */
export const barcodeSearchUrl = (digits: string) =>
  `https://www.google.com/search?q=${encodeURIComponent(digits)}`;
