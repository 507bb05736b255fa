/** A stretch of folded text; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function spanOf(match: RegExpExecArray): Span {
  return {start: match.index, end: match.index + match[0].length};
}

/** Every match of a global pattern that cannot match nothing. `matchAll` would copy the pattern on each call. */
export function matchesOf(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}

export function spansOf(text: string, pattern: RegExp): Span[] {
  return matchesOf(text, pattern).map(spanOf);
}

/** A constant-time test of whether a span lies wholly inside one of `covers`. */
export function insideAny(covers: readonly Span[]): (span: Span) => boolean {
  const reach: number[] = [];
  for (const {start, end} of covers) {
    for (let at = start; at < end; at++) {
      reach[at] = Math.max(reach[at] ?? 0, end);
    }
  }
  return ({start, end}) => (reach[start] ?? 0) >= end;
}

/** A regular-expression group matching any of the space-separated alternatives. */
export function oneOf(alternatives: string): string {
  return `(?:${wordsOf(alternatives).join('|')})`;
}

export function wordsOf(list: string): string[] {
  return list.trim().split(/\s+/);
}
