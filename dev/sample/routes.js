const from = (client, loadingPoint, distances) =>
  Object.entries(distances).map(([deliveryPoint, km]) => ({
    client,
    loadingPoint,
    deliveryPoint,
    km,
  }));

/** A Silesian carrier's regular work. The clients are invented and the distances are rough. */
export const ROUTES = {
  AUTO: [
    ...from('Velmora Motors', 'Žilina', { Kraków: 190, Brno: 210, Győr: 270 }),
    ...from('Autodom Brzask', 'Nošovice', { Wrocław: 250, Katowice: 105, Łódź: 310 }),
    ...from('Orlik Fleet Lease', 'Tychy', { Częstochowa: 95, Rzeszów: 255, Olomouc: 190 }),
  ],
  FOOD: [
    ...from('Mroźna Dolina', 'Opole', { Kraków: 190, Přerov: 175 }),
    ...from('Mlékárna Bělava', 'Valašské Meziříčí', { Trenčín: 95, Chorzów: 160 }),
  ],
  CONTAINER: [
    ...from('Intervia Box Lines', 'Gliwice', { 'Bielsko-Biała': 80, Tarnów: 190 }),
    ...from('Nordvik Spedition', 'Dunajská Streda', { 'Považská Bystrica': 195, Zlín: 230 }),
  ],
  PALLET: [
    ...from('Papiernia Świtaj', 'Żywiec', { Łódź: 290, Ružomberok: 105 }),
    ...from('Keramika Hrubeš', 'Prostějov', { 'Hradec Králové': 150, Wałbrzych: 215 }),
  ],
  MACHINERY: from('Strojírny Ondřejka', 'Třinec', { Košice: 320, 'Nowy Sącz': 185, Havířov: 25 }),
  HAZMAT: from('Chemira Trade', 'Kędzierzyn-Koźle', { Ostrava: 75, Púchov: 180, Oświęcim: 110 }),
  GENERAL: from('Meble Jarząb', 'Kępno', { Poznań: 165, 'Frýdek-Místek': 225, Görlitz: 245 }),
};
