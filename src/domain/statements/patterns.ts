import { normalizeText } from '../text';

/** Compiles alternatives separated by `|` into a pattern for text that went through `normalizeText`. */
export function compilePattern(alternatives: string): RegExp {
  return new RegExp(normalizeText(alternatives).replace(/ ?\| ?/g, '|'));
}

/** Like `compilePattern`, and an alternative must match the whole text. */
export function compileExactPattern(alternatives: string): RegExp {
  return compilePattern(`^(?:${alternatives.trim()})$`);
}
