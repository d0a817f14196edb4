import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import type { DatePickerProps, PdfViewProps, WebViewProps } from '../../src/platform/adapters';

import { renderPdfPages } from './pdf';

export function BrowserDatePicker({ value, label, colorScheme, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{ ...styles.dateInput, colorScheme }}
    />
  );
}

export function BrowserWebView({ url, title, onNavigate }: WebViewProps): ReactElement {
  const reportNavigation = useEffectEvent(onNavigate);
  useEffect(() => {
    // A cross-origin frame's location is unreadable, so the fake gateway posts it.
    const handleMessage = (event: MessageEvent): void =>
      event.data?.navigatedTo && reportNavigation(event.data.navigatedTo);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);
  return <iframe src={url} title={title} style={styles.frame} />;
}

export function BrowserPdfView({ uri, label, onError }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPdfPages(uri).then(
      canvases => containerRef.current?.replaceChildren(...canvases),
      () => reportError(),
    );
  }, [uri]);
  return <div ref={containerRef} role="document" aria-label={label} tabIndex={0} style={styles.pdf} />;
}

const styles = {
  dateInput: { padding: 14, font: '18px system-ui', borderRadius: 8, border: '1px solid gray' },
  frame: { flex: 1, border: 0 },
  pdf: { flex: 1, overflow: 'auto' },
} satisfies Record<string, CSSProperties>;
