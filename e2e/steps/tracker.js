export function openTracker(page) {
  return page.getByRole('button', { name: 'Tracker', exact: true }).click();
}

export function getDueBanner(page) {
  return page.getByRole('button', { name: /manual report (was )?due/i });
}

export function postPing(trackerApi, vessel) {
  const ping = { trackerId: vessel.trackerId, at: new Date().toISOString(), lat: -21, lon: 150 };
  return trackerApi.post('/tracker/pings', { pings: [ping] });
}
