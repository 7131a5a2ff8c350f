export const units = {
  distance: { km: 'km', mi: 'mi' },
  distanceName: { km: 'Kilometres', mi: 'Miles' },
  volume: { litre: 'L', usGallon: 'US gal', ukGallon: 'UK gal', kWh: 'kWh' },
  volumeName: { litre: 'Litres', usGallon: 'US gallons', ukGallon: 'UK gallons', kWh: 'kWh' },
  consumption: {
    litresPer100Km: 'L/100\u00a0km',
    kmPerLitre: 'km/L',
    usMpg: 'mpg\u00a0(US)',
    ukMpg: 'mpg\u00a0(UK)',
    kWhPer100Km: 'kWh/100\u00a0km',
    miPerKWh: 'mi/kWh',
  },
  money: '{{currency}} {{amount}}',
  perUnit: '{{numerator}} per {{unit}}',
};
