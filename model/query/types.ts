/** What is known about a show's date: a day, or a year with an optional month. */
export interface DateFilter {
  /** YYYY-MM-DD. */
  date?: string;
  year?: number;
  /** From 1 to 12, only with year. The provider cannot filter by it, so it only ranks. */
  month?: number;
}

export interface NameFilter {
  artistName?: string;
  venueName?: string;
  cityName?: string;
}

/** One interpretation of a typed line or a scanned ticket. */
export type ShowQuery = NameFilter & DateFilter;
