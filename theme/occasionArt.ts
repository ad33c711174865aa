import type { Occasion } from '../types/fields';

/**
 * How every drawing is painted, in one colour: `wash` is filled at `washOpacity`, and `line` is
 * stroked over it with round caps and joins. It stands beside a title, never under it.
 */
export const ART_STYLE = { viewBox: '0 0 96 96', strokeWidth: 2.25, washOpacity: 0.2 };

/** Each occasion's drawing, as SVG path data. */
export const OCCASION_ART: Record<Occasion, { wash: string; line: string }> = {
  birthday: {
    wash: 'M18 70c5 0 5 5 10 5s5-5 10-5 5 5 10 5 5-5 10-5 5 5 10 5 5-5 10-5v16H18zM29 61V47a4 4 0 0 1 4-4h30a4 4 0 0 1 4 4v14z',
    line: 'M10 86h76M18 86V66a5 5 0 0 1 5-5h50a5 5 0 0 1 5 5v20M18 70c5 0 5 5 10 5s5-5 10-5 5 5 10 5 5-5 10-5 5 5 10 5 5-5 10-5M29 61V47a4 4 0 0 1 4-4h30a4 4 0 0 1 4 4v14M37 43v-9M48 43V30M59 43v-9M37 28c-5-1-3-6 0-9 3 3 5 8 0 9zM48 24c-5-1-3-6 0-9 3 3 5 8 0 9zM59 28c-5-1-3-6 0-9 3 3 5 8 0 9zM39 52h.1M48 52h.1M57 52h.1M14 34v10m-5-5h10M81 20v8m-4-4h8M84 46h.1M21 19h.1',
  },
  christmas: {
    wash: 'M48 25 32 45h8L24 62h9L17 79h62L63 62h9L56 45h8z',
    line: 'M48 25 32 45h8L24 62h9L17 79h62L63 62h9L56 45h8zM42 79v9h12v-9M48 5l2.7 5.6 6.1.8-4.5 4.3 1.1 6L48 18.8l-5.4 2.9 1.1-6-4.5-4.3 6.1-.8zM40 45c4 5 13 9 23 7M33 62c8 7 24 10 38 8M48 38h.1M42 56h.1M55 61h.1M35 72h.1M16 28v10m-5-5h10M79 22v8m-4-4h8M85 50h.1M11 56h.1M28 14h.1',
  },
  wedding: {
    wash: 'M27 24h18l5 7-14 12-14-12zM68 32c-16-10-8-22 0-14 8-8 16 4 0 14zM48 46.8a22 22 0 0 1 0 36.4 22 22 0 0 1 0-36.4z',
    line: 'M14 65a22 22 0 1 0 44 0 22 22 0 1 0-44 0M38 65a22 22 0 1 0 44 0 22 22 0 1 0-44 0M27 24h18l5 7-14 12-14-12zM22 31h28M32 31l4 12 4-12M36 17v-6M25 18l-3-4M47 18l3-4M68 32c-16-10-8-22 0-14 8-8 16 4 0 14zM86 36v8m-4-4h8M10 42h.1M84 12h.1',
  },
  babyShower: {
    wash: 'M44 47V17a30 30 0 0 0-30 30zM22 81a7 7 0 1 0 14 0 7 7 0 1 0-14 0M52 81a7 7 0 1 0 14 0 7 7 0 1 0-14 0',
    line: 'M14 47h60c0 13-9 21-21 21H35c-12 0-21-8-21-21zM44 47V17a30 30 0 0 0-30 30M44 47 23 26M74 47v-8a8 8 0 0 1 8-8h5M22 81a7 7 0 1 0 14 0 7 7 0 1 0-14 0M52 81a7 7 0 1 0 14 0 7 7 0 1 0-14 0M35 68l-3 6M53 68l3 6M29 81h.1M59 81h.1M34 57h.1M44 57h.1M54 57h.1M59 35c-11-7-5-15 0-9.5 5-5.5 11 2.5 0 9.5zM73 10v8m-4-4h8M13 18h.1M86 60h.1',
  },
  housewarming: {
    wash: 'M20 48 46 25l26 23v38H54V70a8 8 0 0 0-16 0v16H20z',
    line: 'M11 56 46 25l35 31M20 48v38M72 48v38M8 86h82M38 86V70a8 8 0 0 1 16 0v16M49 75h.1M41 48a5 5 0 1 0 10 0 5 5 0 1 0-10 0M61 38V28h9v18M69 21c-12-7-6-16 0-10 6-6 12 3 0 10zM82 86V75m0 5c5 0 8-3 8-8-5 0-8 3-8 8m0-5c-3-2-5-5-4-9 4 2 5 5 4 9M17 22v10m-5-5h10M34 12h.1M86 36h.1',
  },
  other: {
    wash: 'M17 38h62v13H17zM42 51h12v35H42z',
    line: 'M17 38h62v13H17zM22 51v31a4 4 0 0 0 4 4h44a4 4 0 0 0 4-4V51M42 38v48M54 38v48M48 38c-4-22-25-22-23-9 1 8 14 9 23 9s22-1 23-9c2-13-19-13-23 9M12 14v10m-5-5h10M82 10v8m-4-4h8M87 62h.1M9 66h.1M48 11h.1',
  },
};
