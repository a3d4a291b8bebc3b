import { LONGEST_ID } from '../../rules/machines/names.js';

const LONGEST_NAME = 200;

/** What a cell's reader returns in place of a value. It completes the sentence `field "value" …`. */
export class Fault {
  constructor(text) {
    this.text = text;
  }
}

/** Pasted text brings line breaks, no-break spaces and invisible marks, none of which is meant. */
export const tidy = (text) =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

export function readName(value) {
  if (/^(#[A-Z/0]+[!?]|#N\/A)$/.test(value)) return new Fault('is a spreadsheet error');
  return value.length > LONGEST_NAME ? new Fault(`is over ${LONGEST_NAME} characters`) : value;
}

export function readId(typed) {
  // ="007" is how spreadsheets keep leading zeros in a CSV file.
  const value = /^="(.*)"$/.exec(typed)?.[1] ?? typed;
  if (value.length > LONGEST_ID) return new Fault(`is over ${LONGEST_ID} characters`);
  if (/^\d([.,]\d+)?E\+\d+$/i.test(value)) {
    return new Fault(
      'has lost digits in a spreadsheet; format the column as text and type it again',
    );
  }
  // A URL drops these from its path, so the app could never open the machine.
  return /^\.{0,2}$/.test(value) ? new Fault('is not an ID') : readName(value);
}
