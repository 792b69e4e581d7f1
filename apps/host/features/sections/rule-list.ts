export interface Rule {
  /** Stays the same when the rule moves. */
  key: string;
  text: string;
}

/** Keys each rule by its text and, for a repeated text, by which occurrence it is. */
export function buildRules(texts: string[]): Rule[] {
  return texts.map((text, index) => {
    const occurrenceIndex = texts.slice(0, index).filter((other) => other === text).length;
    return { key: `${occurrenceIndex}:${text}`, text };
  });
}

/**
 * Returns `texts` with the rule `key` set to `text`. An empty `text` removes the rule. A `key`
 * that is null, or that another phone has removed, appends `text` instead.
 */
export function setRule(texts: string[], key: string | null, text: string): string[] {
  const index = buildRules(texts).findIndex((rule) => rule.key === key);
  const newTexts =
    index === -1
      ? [...texts, text]
      : texts.map((other, otherIndex) => (otherIndex === index ? text : other));
  return newTexts.filter((other) => other !== '');
}
