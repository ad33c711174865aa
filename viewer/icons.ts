// Each is an export of its own, so that the page carries only those that it shows at first.

export const ALERT = 'M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0m9-4v5m0 3v.1';
export const CHECK = 'M5 13l4 4L19 7';
export const CLOCK = 'M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0m9-5v5l3 2';
export const CLOSE = 'M6 6l12 12M18 6 6 18';
export const COPY = 'M9 9h11v11H9zM5 15H4V4h11v1';
export const GIFT =
  'M3 8h18v4H3zM5 12v9h14v-9M12 8v13M12 8C11 2 6 2 6 5.5 6 8 10 8 12 8s6 0 6-2.5C18 2 13 2 12 8';
export const MINUS = 'M5 12h14';
export const PIX = 'M12 2 22 12 12 22 2 12zM6 8h2l4 4 4-4h2M6 16h2l4-4 4 4h2';
export const PLUS = 'M5 12h14M12 5v14';
export const SEARCH = 'M4 11a7 7 0 1 0 14 0 7 7 0 0 0-14 0m12 5 4 4';
export const SEND = 'M21 3 3 10l7 4 4 7zM10 14 21 3';
