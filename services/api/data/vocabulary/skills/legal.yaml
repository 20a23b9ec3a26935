Legal work:
  Legal Research: []
  Legal Writing: [legal drafting]
  Contract Drafting: []
  Contract Management: []
  Legal Advice: []
  Bar Admission: []
  Westlaw: []
  LexisNexis: []

Disputes:
  Litigation: []
  Trial Advocacy: []
  E-Discovery: [ediscovery]
  Mediation: []
  Arbitration: []
  Court Procedures: []
  Court Filing: []
  Document Review: []

Business law:
  Corporate Law: []
  Commercial Law: []
  Employment Law: [labor law]
  Intellectual Property: []
  Patent Prosecution: []
  Corporate Governance: []
  Insolvency: []

Private client law:
  Criminal Law: []
  Family Law: []
  Immigration Law: []
  Real Estate Law: [property law]
  Conveyancing: []
  Wills and Probate: [estate planning]
  Personal Injury Law: []

Privacy:
  Data Privacy: [data protection]
  GDPR: []
  CCPA: []
  Information Governance: []
