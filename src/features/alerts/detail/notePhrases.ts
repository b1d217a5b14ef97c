export function hasPhrase(notes: string, phrase: string): boolean {
  return notes.includes(`${phrase}.`);
}

/** Adds `phrase` to `notes` as a sentence, or removes it. Typed text is kept. */
export function togglePhrase(notes: string, phrase: string): string {
  const sentence = `${phrase}.`;
  if (hasPhrase(notes, phrase)) {
    const remainingParts = notes.split(sentence).map((part) => part.trim());
    return remainingParts.filter(Boolean).join(' ');
  }
  const text = notes.trim();
  const isSentenceEnded = text === '' || /[.!?]$/.test(text);
  return `${text}${isSentenceEnded ? '' : '.'} ${sentence}`.trim();
}
