const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\n': '<br>',
};

/** HTML that shows exactly this text. */
export function asHtml(text: string): string {
  return text.replace(
    /[&<>\n]/g,
    character => ENTITIES[character] ?? character,
  );
}
