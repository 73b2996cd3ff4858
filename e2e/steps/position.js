export async function allowGps(page, { lat, lon }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 8 });
}

/** Once any permission is granted, Chromium denies all the others. */
export function denyGps(page) {
  return page.context().grantPermissions([]);
}

/** `lat` and `lon` are `[degrees, minutes]`, south and east. */
export async function typePosition(page, lat, lon) {
  for (const [axisName, [degrees, minutes]] of Object.entries({ Latitude: lat, Longitude: lon })) {
    await page.getByLabel(`${axisName} degrees`).fill(degrees);
    await page.getByLabel(`${axisName} minutes`).fill(minutes);
  }
}
