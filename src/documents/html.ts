import escapeHtml from 'escape-html';

/** Text that is already valid HTML. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | number | false | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (content === false || content === undefined) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'html' in content ? content.html : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated value which is not itself markup. */
export function markup(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: strings.map((text, index) => text + renderContent(values[index])).join('') };
}
