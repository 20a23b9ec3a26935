# Members' names are made by pairing these, so any likeness to a real person is chance.
given: [Amara, Ben, Chiara, Dmitri, Elena, Farid, Grace, Hiro, Imani, Jonas, Keira, Luis, Mei, Noah, Olga, Pablo, Quinn, Rosa, Samir, Tess, Umar, Vera, Wes, Ximena, Yusuf, Zoë, Arjun, Bea, Callum]
family: [Abara, Brandvold, Castellane, Dhillard, Eskewin, Fontanel, Gallimore, Hartwick, Ibarrez, Jessop, Kowalin, Larrabee, Moreau, Nakagome, Oyelaran, Pellerin, Quintrell, Rahmani, Solberg, Tanabe, Underhill, Valcourt, Whitlow]
colleges: [Alder Coast College, Pinemarch State University, Rivermouth Technical Institute, Harrowgate Community College]
