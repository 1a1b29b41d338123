function defineVenue(venueName, venueAddress, venueTz, venueLat, venueLng) {
  return { venueName, venueAddress, venueTz, venueLat, venueLng };
}

// prettier-ignore
export const VENUES = {
  algarve: defineVenue('Autódromo do Algarve', 'Sítio do Escampadinho, 8500-148 Portimão, Portugal', 'Europe/Lisbon', 37.2319, -8.6282),
  austin: defineVenue('Circuit of the Americas', '9201 Circuit of the Americas Blvd, Austin, TX 78617, USA', 'America/Chicago', 30.1346, -97.6359),
  barcelona: defineVenue('Barcelona-Catalunya', 'Camí Mas Moreneta, 08160 Montmeló, Spain', 'Europe/Madrid', 41.57, 2.2611),
  brandsHatch: defineVenue('Brands Hatch', 'Fawkham, Longfield DA3 8NG, United Kingdom', 'Europe/London', 51.3569, 0.2631),
  fuji: defineVenue('Fuji Speedway', '694 Nakahinata, Oyama, Shizuoka 410-1307, Japan', 'Asia/Tokyo', 35.3717, 138.9267),
  hockenheim: defineVenue('Hockenheimring', 'Am Motodrom, 68766 Hockenheim, Germany', 'Europe/Berlin', 49.3278, 8.5658),
  misano: defineVenue('Misano', 'Via Daijiro Kato 10, 47843 Misano Adriatico, Italy', 'Europe/Rome', 43.9614, 12.6833),
  monza: defineVenue('Monza', 'Viale di Vedano 5, 20900 Monza, Italy', 'Europe/Rome', 45.6206, 9.2894),
  nurburgring: defineVenue('Nürburgring', 'Otto-Flimm-Straße, 53520 Nürburg, Germany', 'Europe/Berlin', 50.3356, 6.9475),
  paulRicard: defineVenue('Paul Ricard', '2760 Route des Hauts du Camp, 83330 Le Castellet, France', 'Europe/Paris', 43.2506, 5.7917),
  silverstone: defineVenue('Silverstone', 'Towcester NN12 8TN, United Kingdom', 'Europe/London', 52.0786, -1.0169),
  spa: defineVenue('Spa-Francorchamps', 'Route du Circuit 55, 4970 Stavelot, Belgium', 'Europe/Brussels', 50.4372, 5.9714),
  zandvoort: defineVenue('Zandvoort', 'Burgemeester van Alphenstraat 108, 2041 KP Zandvoort, Netherlands', 'Europe/Amsterdam', 52.3888, 4.5409),
};
