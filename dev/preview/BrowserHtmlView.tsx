import type { ReactElement } from 'react';
import type { HtmlViewProps } from '../../src/services/appDependencies';

export function BrowserHtmlView({ html, title }: HtmlViewProps): ReactElement {
  return <iframe className="html-view" title={title} srcDoc={html} />;
}
