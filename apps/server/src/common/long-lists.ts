import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '@ovens/domain';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');
/** A count of commas that never reaches the limit. */
const NOT_A_LIST = -(2 ** 30);
const BYTES_A_TURN = 32 * 1024;

function endOfString(json: Buffer, start: number): number {
  let at = start + 1;
  while (at < json.length && json[at] !== QUOTE) at += json[at] === BACKSLASH ? 2 : 1;
  return at;
}

/**
 * The JSON with each list cut to one entry more than a whole request may hold. Such a request is still refused as too
 * large, and the fields around the list can still be searched for bad news. Parsing all of it would keep everyone
 * waiting ten times as long.
 */
export async function cutLongLists(json: Buffer, most: number = LIMITS.jsonValues): Promise<Buffer> {
  if (json.length < 2 * most) return json;
  const kept: Buffer[] = [];
  const outerCommas: number[] = [];
  let commas = NOT_A_LIST;
  let keptFrom = 0;
  /** The depth of the list whose tail is being left out, or 0. */
  let cutDepth = 0;
  for (let at = 0, turnEnd = BYTES_A_TURN; at < json.length; at++) {
    if (at > turnEnd) {
      await setImmediate();
      turnEnd = at + BYTES_A_TURN;
    }
    const byte = json[at];
    if (byte === QUOTE) {
      at = endOfString(json, at);
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      outerCommas.push(commas);
      commas = byte === OPEN_LIST ? 0 : NOT_A_LIST;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      if (cutDepth && cutDepth === outerCommas.length) [keptFrom, cutDepth] = [at, 0];
      commas = outerCommas.pop() ?? NOT_A_LIST;
    } else if (byte === COMMA && !cutDepth && ++commas > most) {
      kept.push(json.subarray(keptFrom, at));
      cutDepth = outerCommas.length;
    }
  }
  return kept.length && !cutDepth ? Buffer.concat([...kept, json.subarray(keptFrom)]) : json;
}
