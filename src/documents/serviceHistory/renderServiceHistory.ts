import { type ServiceHistorySummary, summarizeServiceHistory } from '../../domain/serviceHistory';
import { LOGO } from '../../theme/logo';
import { lightTheme } from '../../theme/themes';
import { type Content, markup } from '../html';
import { renderOdometerChart } from './odometerChart';
import { STYLES } from './styles';
import {
  renderFacts,
  renderReadingList,
  renderReminderTable,
  renderWorkTable,
  type ServiceHistoryOptions,
} from './tables';

const LOGO_MARKUP = markup`
  <svg viewBox="0 0 ${LOGO.size} ${LOGO.size}">
    <rect width="100%" height="100%" rx="${LOGO.cornerRadius}" fill="${lightTheme.colors.primary}"/>
    <path d="${LOGO.path}" fill="none" stroke="${lightTheme.colors.onPrimary}"
      stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;

function renderSection(title: string, content: Content): Content {
  return content && markup`<h2>${title}</h2>${content}`;
}

function renderIdentifier(text: string | undefined): Content {
  return text && markup`<bdi dir="ltr">${text}</bdi>`;
}

function renderVehicle(summary: ServiceHistorySummary, options: ServiceHistoryOptions): Content {
  const { history, t, format } = options;
  const { nickname, make, model, year, plate, vin, fuelType, unit } = history.vehicle;
  return [
    markup`
      <header>
        <div>
          <p>${t('serviceHistory.title')}</p>
          <h1><bdi>${`${make} ${model}`.trim() || nickname}</bdi> · ${year}</h1>
        </div>
        ${LOGO_MARKUP}
      </header>`,
    renderFacts([
      [t('entries.fields.odometer'), format.formatDistance(summary.currentPoint.value, unit)],
      [t('serviceHistory.document.fuelType'), t(`vehicles.fuelTypes.${fuelType}`)],
      [t('serviceHistory.document.recordedSince'), format.formatDate(summary.firstPoint.date)],
      [t('serviceHistory.services'), format.formatNumber(history.serviceEntries.length)],
      [t('serviceHistory.document.plate'), renderIdentifier(plate)],
      [t('serviceHistory.document.vin'), renderIdentifier(vin)],
    ]),
  ];
}

/** Returns a complete HTML document for A4 pages. All of the user's text is escaped. */
export function renderServiceHistory(options: ServiceHistoryOptions): string {
  const { history, today, locale, t, format } = options;
  const summary = summarizeServiceHistory(history);
  const services = history.serviceEntries.map((service) => ({
    ...service,
    title: t(`entries.serviceTypes.${service.type}`),
  }));
  const modifications = history.modifications.map((modification) => ({
    ...modification,
    date: modification.installedDate,
    title: modification.part,
    notes: modification.description,
  }));

  const sections = [
    renderVehicle(summary, options),
    renderSection(t('serviceHistory.odometerOverTime'), [
      renderOdometerChart(summary.monthlyPoints, format),
      renderReadingList(summary.yearlyPoints, options),
    ]),
    renderSection(
      t('serviceHistory.services'),
      services.length > 0
        ? renderWorkTable(services, summary.serviceCents, options)
        : markup`<p class="secondary">${t('serviceHistory.document.noServices')}</p>`,
    ),
    renderSection(
      t('serviceHistory.modifications'),
      modifications.length > 0 &&
        renderWorkTable(modifications, summary.modificationCents, options),
    ),
    renderSection(t('serviceHistory.upcoming'), renderReminderTable(options)),
  ];

  return markup`<!doctype html>
    <html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8">
        <title>${t('serviceHistory.title')}</title>
        <style>${STYLES}</style>
      </head>
      <body>
        ${sections}
        <footer>${t('serviceHistory.document.footer', { date: format.formatDate(today) })}</footer>
      </body>
    </html>`.html;
}
