import { type Match, readNumericTerm, skipTerm, type Token } from './tokens';

/** Returns the exclusive limit of what may be added after `value`: "twenty" takes a unit, "twelve" takes nothing. */
function getAddendLimit(value: number): number {
  if (value >= 100) return 100;
  return value >= 20 && value % 10 === 0 ? 10 : 0;
}

/** Reads an integer in words, such as "a hundred and twenty". */
export function readCardinal(tokens: Token[], start: number): Match<number> | undefined {
  const articleEnd = skipTerm(tokens, start, 'indefiniteArticle');
  const firstIndex = tokens[articleEnd]?.terms.scale ? articleEnd : start;
  if (!tokens[firstIndex]?.terms.scale && !tokens[firstIndex]?.terms.cardinal) return undefined;

  let total = 0;
  let group = 0;
  let addendLimit = Infinity;
  let scaleLimit = Infinity;
  let end = firstIndex;
  while (true) {
    const scale = readNumericTerm(tokens, end, 'scale');
    const addend = readNumericTerm(tokens, skipTerm(tokens, end, 'numberConnector'), 'cardinal');
    if (scale?.value === 100 && group < 100) {
      group = (group || 1) * 100;
      addendLimit = 100;
      end = scale.end;
    } else if (scale && scale.value > 100 && scale.value < scaleLimit) {
      total += (group || 1) * scale.value;
      group = 0;
      addendLimit = scaleLimit = scale.value;
      end = scale.end;
    } else if (addend && addend.value < addendLimit && (addend.value > 0 || end === firstIndex)) {
      group += addend.value;
      addendLimit = getAddendLimit(addend.value);
      end = addend.end;
    } else {
      return { value: total + group, end };
    }
  }
}

export function readDigits(tokens: Token[], index: number): Match<number> | undefined {
  const token = tokens[index];
  return token?.kind === 'number' && /^\d+$/.test(token.word)
    ? { value: Number(token.word), end: index + 1 }
    : undefined;
}

/** Reads an integer in digits or in words. */
export function readInteger(tokens: Token[], index: number): Match<number> | undefined {
  return readDigits(tokens, index) ?? readCardinal(tokens, index);
}

function readSpokenDigits(tokens: Token[], start: number): Match<string> {
  const number = readCardinal(tokens, start);
  if (!number || number.value > 99) {
    // The scale of "one point five million" applies to the whole number.
    const digit = tokens[start]?.terms.cardinal;
    return digit ?? { value: '', end: start };
  }
  const rest = readSpokenDigits(tokens, number.end);
  return { value: `${number.value}${rest.value}`, end: rest.end };
}

/** Reads the "fifty" of "twelve fifty" or the "oh five" of "twelve oh five", as two digits. */
export function readSpokenCents(tokens: Token[], start: number): Match<string> | undefined {
  const cents = readCardinal(tokens, start);
  if (cents?.value === 0) {
    const unit = readCardinal(tokens, cents.end);
    return unit && unit.value < 10 ? { value: `0${unit.value}`, end: unit.end } : undefined;
  }
  return cents && cents.value >= 10 && cents.value < 100 ? { value: String(cents.value), end: cents.end } : undefined;
}

function readSpokenFraction(tokens: Token[], start: number): Match<string> | undefined {
  const { plusHalf, decimalPoint } = tokens[start]?.terms ?? {};
  if (plusHalf) return { value: '5', end: plusHalf.end };
  if (decimalPoint) return readSpokenDigits(tokens, decimalPoint.end);
  return readSpokenCents(tokens, skipTerm(tokens, start, 'minorConnector'));
}

/** Reads a dictated number as a decimal string. */
export function readSpokenNumber(tokens: Token[], start: number): Match<string> | undefined {
  const integer = readCardinal(tokens, start);
  if (!integer) return undefined;
  const fraction = readSpokenFraction(tokens, integer.end);
  if (fraction?.value) return { value: `${integer.value}.${fraction.value}`, end: fraction.end };
  return { value: String(integer.value), end: integer.end };
}
