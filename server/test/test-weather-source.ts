/** Assign `conditions` or `isAvailable` to change what later requests get. */
export function createTestWeatherSource() {
  const source = {
    isAvailable: true,
    conditions: {
      tempC: 17.5,
      windKn: 12,
      windDirDeg: 225,
      gustKn: 18,
      pressureHpa: 1015,
      waveHeightM: 0.8,
      summary: 'Partly cloudy',
      source: 'open-meteo',
    },
    requests: [],
    getWeather(lat, lon, t) {
      source.requests.push({ lat, lon, t });
      return source.isAvailable
        ? Promise.resolve({ ...source.conditions, t })
        : Promise.reject(new Error('The test weather source has isAvailable set to false'));
    },
  };
  return source;
}
