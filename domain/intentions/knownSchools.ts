/** Schools that people name without "University" or "College": the short name, then other ones. */
export const KNOWN_SCHOOLS = `
  Alabama A&M = AAMU; Alabama State; Albany State; Alcorn State = Alcorn; Benedict; Bennett;
  Bethune-Cookman; Bowie State; Central State; Cheyney; Claflin; Clark Atlanta = CAU;
  Coppin State = Coppin; Delaware State; Dillard; Fayetteville State; Fisk; FAMU = Florida A&M;
  Fort Valley State; Grambling = Grambling State; Hampton; Howard; Jackson State;
  Johnson C. Smith = JCSU; Kentucky State; Langston; Meharry; Morehouse; Morgan State = Morgan;
  Morris Brown; Norfolk State; North Carolina Central = NCCU; Oakwood; Savannah State; Shaw;
  North Carolina A&T = North Carolina A&T State = NC A&T = NC A&T State = NCAT = A&T;
  Prairie View = Prairie View A&M = PVAMU; South Carolina State = SC State; Southern; Spelman;
  Tennessee State; Texas Southern; Tougaloo; Tuskegee; Virginia State; Virginia Union; Wilberforce;
  Winston-Salem State = WSSU; Xavier = Xavier University of Louisiana = XULA;

  Baylor; Berkeley = UC Berkeley; Brown; Carnegie Mellon; Columbia; Cornell; Dartmouth; Duke; Emory;
  Florida State; Georgetown; Georgia State; Georgia Tech = Georgia Institute of Technology = GA Tech;
  Harvard = HBS; Johns Hopkins = John Hopkins = JHU; Kennesaw State; LSU = Louisiana State;
  LSE = London School of Economics; Michigan State; MIT = Massachusetts Institute of Technology;
  Northwestern; Notre Dame = University of Notre Dame; NYU = New York University; Oberlin; Ohio State;
  Oxford = University of Oxford; Penn = UPenn = University of Pennsylvania = Wharton; Penn State;
  Princeton; Purdue; Rice; Rutgers; SCAD = Savannah College of Art and Design; Stanford; Syracuse;
  Temple; Texas A&M; Tulane; UCLA; UGA = University of Georgia; UNC = University of North Carolina;
  UNILAG = University of Lagos; UVA = University of Virginia; UWI = University of the West Indies;
  Vanderbilt; Yale`
  .split(';')
  .map((school) => school.trim().split(' = '));
