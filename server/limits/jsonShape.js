import { invalidInput } from '../errors.js';

export const DEEPEST_NESTING = 32;
// Twice what 5 MB of the shortest possible cleanings holds.
export const MOST_CONTAINERS = 200_000;

const [QUOTE, BACKSLASH, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\[]{}');

/**
 * The refusal for JSON bytes that would be costly to parse, or undefined. Megabytes of brackets
 * keep JSON.parse busy for most of a second, and it has no limit of its own.
 */
export function shapeRefusal(bytes) {
  const { length } = bytes;
  for (let at = 0, depth = 0, containers = 0; at < length; at++) {
    const byte = bytes[at];
    if (byte === QUOTE) {
      for (at++; at < length && bytes[at] !== QUOTE; at++) if (bytes[at] === BACKSLASH) at++;
    } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) {
      depth--;
    } else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) {
      if (++depth > DEEPEST_NESTING) {
        return invalidInput(`The body is nested more than ${DEEPEST_NESTING} levels deep`);
      }
      if (++containers > MOST_CONTAINERS) {
        return invalidInput(`The body holds more than ${MOST_CONTAINERS} objects and arrays`);
      }
    }
  }
}
