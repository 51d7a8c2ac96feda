import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. */
export type Markup = { html: string };

type Content = Markup | string | number | null | Content[];

function serializeContent(content: Content): string {
  if (content === null) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.html : escapeHtml(String(content));
}

/** A template tag that escapes every interpolated string, so user text cannot become an element. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    html: literals.reduce((html, literal, index) => html + serializeContent(contents[index - 1]) + literal),
  };
}
