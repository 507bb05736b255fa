/** Line drawings on a 120 grid: a filled body, an orange accent and detail. */
type Drawing = {body: string; accent: string; lines: string};

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

export const pictures = {
  music: {
    body: circle(56, 62, 30),
    accent: circle(56, 62, 11) + circle(86, 84, 7),
    lines:
      'M56 62h.1M36 58a20 20 0 0 1 15-15M76 66a20 20 0 0 1-12 14M93 84V56l10 5',
  },
  celebration: {
    body: 'M32 64a6 6 0 0 1 6-6h44a6 6 0 0 1 6 6v24H32Z',
    accent:
      'M60 26c5 6 6 9 6 11a6 6 0 0 1-12 0c0-2 1-5 6-11ZM32 64a6 6 0 0 1 6-6h44a6 6 0 0 1 6 6v5q-7 9-14 0-7 9-14 0-7 9-14 0-7 9-14 0Z',
    lines: 'M60 48v10M45 50v8M75 50v8M45 43h.1M75 43h.1M25 88h70',
  },
  chat: {
    body: 'M36 32h32a11 11 0 0 1 11 11v14a11 11 0 0 1-11 11H43L31 78V67a11 11 0 0 1-6-10V43a11 11 0 0 1 11-11Z',
    accent:
      'M67 58h20a9 9 0 0 1 9 9v8a9 9 0 0 1-5 8v9l-10-8H67a9 9 0 0 1-9-9v-8a9 9 0 0 1 9-9Z',
    lines: 'M38 45h27M38 55h14M69 71h.1M77 71h.1M85 71h.1',
  },
  menu: {
    body: 'M31 38h58L60 70Z',
    accent: 'M41 49h38L60 70Z',
    lines: 'M60 70v22M46 92h28M63 55l13-27 9-2',
  },
  table: {
    body: 'M24 60h72v8H24ZM70 38h14v5a7 7 0 0 1-14 0Z',
    accent: 'M47 24h6v10l4 7v19H43V41l4-7Z',
    lines: 'M60 68v24M44 92h32M77 50v10',
  },
  search: {
    body: circle(54, 54, 24),
    accent: 'M70 77l7-7 17 16a5 5 0 0 1-7 7Z',
    lines: 'M44 51v6M51 44v20M58 48v12M65 52v4',
  },
  people: {
    body: circle(76, 48, 9) + 'M60 86v-6a16 16 0 0 1 34 0v6Z',
    accent: circle(48, 44, 11) + 'M27 86v-3a21 20 0 0 1 42 0v3Z',
    lines: 'M23 86h75',
  },
  shield: {
    body: 'M60 26l28 10v22c0 18-12 29-28 36-16-7-28-18-28-36V36Z',
    accent: circle(60, 58, 16),
    lines: 'M53 58l5 5 9-10',
  },
  calendar: {
    body: 'M30 50h60v33a7 7 0 0 1-7 7H37a7 7 0 0 1-7-7Z',
    accent: 'M30 50v-8a7 7 0 0 1 7-7h46a7 7 0 0 1 7 7v8Z',
    lines: 'M45 28v12M75 28v12M46 67v6M55 61v18M64 64v12M73 68v4',
  },
  receipt: {
    body: 'M36 28h48v64l-8-5-8 5-8-5-8 5-8-5-8 5Z',
    accent: circle(84, 74, 13),
    lines: 'M46 42h28M46 52h28M46 62h14M78 74l4 4 8-8',
  },
  tv: {
    body: 'M31 34h58a6 6 0 0 1 6 6v34a6 6 0 0 1-6 6H31a6 6 0 0 1-6-6V40a6 6 0 0 1 6-6Z',
    accent: 'M60 44l4 8 9 1-7 7 2 9-8-4-8 4 2-9-7-7 9-1Z',
    lines: 'M60 80v10M46 90h28',
  },
  offline: {
    body: 'M40 78a15 15 0 0 1-2-30 22 22 0 0 1 42 2 14 14 0 0 1 0 28Z',
    accent: circle(78, 78, 13),
    lines: 'M73 73l10 10M83 73L73 83',
  },
  problem: {
    body: circle(60, 60, 31),
    accent: circle(60, 60, 17),
    lines: 'M60 51v10M60 68h.1',
  },
} satisfies Record<string, Drawing>;

export type PictureName = keyof typeof pictures;
