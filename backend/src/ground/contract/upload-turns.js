import pLimit from 'p-limit';

const AT_ONCE = 8;
const AT_ONCE_FOR_ONE_MEMBER = 2;

/** Bounds how many uploads are in memory, and keeps one member from taking every turn. */
export class UploadTurns {
  #everyones = pLimit(AT_ONCE);
  #byMember = new Map();

  async take({ id }, work) {
    const hers = this.#byMember.get(id) ?? {
      inTurn: pLimit(AT_ONCE_FOR_ONE_MEMBER),
      count: 0,
    };
    this.#byMember.set(id, hers);
    hers.count += 1;
    try {
      return await hers.inTurn(() => this.#everyones(work));
    } finally {
      hers.count -= 1;
      if (hers.count === 0) this.#byMember.delete(id);
    }
  }
}
