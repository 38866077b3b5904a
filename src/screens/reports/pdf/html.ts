/** Markup that `html` inserts without escaping. */
export interface Markup {
  source: string;
}

type Content = Markup | Markup[] | string | number | false;

function renderContent(content: Content): string {
  if (content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that a user's text is never read as markup. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: literals.map((literal, index) => literal + renderContent(contents[index] ?? false)).join('') };
}
