const LIST_ITEM = /^\s*(?:[•●▪◦·]\s*|[-*–]\s+|(\d{1,2}[.)])\s+)(.+)$/;

export interface ProseLine {
  text: string;
  /** A list item's bullet or number. */
  marker: string | null;
}

/** The paragraphs of text that a person wrote, each as its lines. */
export function paragraphsOf(text: string): ProseLine[][] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph.split('\n').map((line) => {
        const [, number = '•', item] = LIST_ITEM.exec(line) ?? [];
        return item ? { text: item, marker: number } : { text: line, marker: null };
      }),
    );
}
