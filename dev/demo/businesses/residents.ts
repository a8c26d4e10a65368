const FIRST_NAMES = `Aaliyah Andre Beth Carlos Chloe Darius Emily Farah Gabe Grace Hector Imani Jack
  Jasmine Kasia Kevin Leah Luis Maya Miguel Nadia Noah Olivia Omar Paige Quentin Rosa Sam Tessa
  Theo Uma Victor Wendy Xavier Yuki Zach Irene`.split(/\s+/);
const LAST_NAMES = `Abbott Alvarez Bauer Brooks Chen Delgado Doyle Foster Gupta Haddad Jensen
  Johnson Kaplan Lopez Mazur Murphy Nguyen Novak Okoye Park Rivera Russo Sato Turner Vega Walsh
  Weiss Young Zielinski`.split(/\s+/);

/** The list lengths are coprime, so the first 1,073 indexes give distinct names. */
export function getResidentName(index: number): string {
  const lastName = LAST_NAMES.at(-1 - (index % LAST_NAMES.length));
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${lastName}`;
}
