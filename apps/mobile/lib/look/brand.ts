export const BRAND_GREEN = '#117D39';

/** The hen, facing right, on a 0 0 100 100 viewBox. Fill it with the even-odd rule: eye and wing are holes. */
export const HEN_PATH = [
  // Tail, back and neck
  'M11 52C6 47 4 41 5 36C8 35 11 36 13 37C10 31 10 25 13 21C17 22 20 25 22 28C22 24 24 20 27 18',
  'C33 24 34 34 39 40C42 44 48 44 52 41C57 37 56 28 61 22',
  // Comb, beak and wattle
  'C56 18 58 11 64 13C64 5 73 4 74 11C79 7 85 12 81 18C83 20 85 22 85 25L96 30L85 34',
  'C89 39 88 45 84 45C89 62 78 76 61 79',
  // Legs and belly
  'V89H67A2.5 2.5 0 0 1 67 94H56V80H47V89H50A2.5 2.5 0 0 1 50 94H42V79C26 76 14 66 11 52Z',
  // Eye
  'M72 27A3 3 0 1 0 78 27A3 3 0 1 0 72 27Z',
  // Wing
  'M31 53C35 73 64 76 69 55C59 66 43 65 31 53Z',
].join('');
