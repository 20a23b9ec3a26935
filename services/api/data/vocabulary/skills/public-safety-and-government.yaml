Policing:
  Law Enforcement: []
  Criminal Investigation: []
  Patrolling: []
  Evidence Handling: []
  Firearms Proficiency: []
  Investigative Interviewing: []
  Forensic Science: []
  Offender Management: []

Guarding:
  Physical Security: []
  CCTV: []
  Access Control: []
  Surveillance: []
  SIA Licence: []
  Guard Card: []
  Crowd Control: []
  Close Protection: [executive protection]
  Incident Reporting: []
  Security Screening: []

Emergencies:
  Firefighting: []
  Fire Safety: [fire prevention]
  Emergency Response: []
  Search and Rescue: []
  Emergency Management: [emergency planning]
  Incident Command: []
  Emergency Dispatch: []
  HAZWOPER: []
  Business Continuity: []

Defence:
  Military Operations: []
  Intelligence Analysis: []
  OSINT: []
  Security Clearance: []
  Radio Communication: []

Government:
  Policy Analysis: []
  Policy Development: []
  Public Administration: []
  Government Relations: [lobbying]
  Legislative Research: []
  Code Enforcement: []
  Program Evaluation: []
  International Relations: []

Workplace safety:
  Occupational Safety: [occupational health and safety, EHS, HSE]
  Risk Assessment: []
  NEBOSH: []
  IOSH: []
  Accident Investigation: []
  Industrial Hygiene: [occupational hygiene]
  ISO 45001: []
  COSHH: []
