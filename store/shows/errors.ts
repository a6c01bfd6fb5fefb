export class DuplicateShowError extends Error {
  readonly existingShowId: string;

  constructor(existingShowId: string) {
    super(`the event duplicates show ${existingShowId}`);
    this.existingShowId = existingShowId;
  }
}

/** The show was deleted, possibly on another phone while the editor was open. */
export class ShowNotFoundError extends Error {
  constructor(id: string) {
    super(`show ${id} is not in the diary`);
  }
}
