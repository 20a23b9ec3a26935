Hiring:
  Recruiting: [talent acquisition]
  Candidate Sourcing: []
  Interviewing: []
  Boolean Search: []
  Executive Search: []
  Employer Branding: []
  Applicant Tracking Systems: [ATS]
  LinkedIn Recruiter: []
  Technical Recruiting: []

People practice:
  Employee Relations: []
  Employee Onboarding: []
  Performance Management: []
  HR Policies: []
  Labor Relations: [industrial relations]
  Employee Engagement: []
  Diversity and Inclusion: [DEI]
  HR Administration: []

People strategy:
  Workforce Planning: []
  Talent Management: []
  Succession Planning: []
  Organizational Development: [organisational development]
  Leadership Development: []
  People Analytics: [HR analytics]

Pay:
  Payroll: [payroll processing]
  Benefits Administration: []
  Compensation Analysis: [salary benchmarking]
  Job Evaluation: []
  Pensions Administration: []

HR systems:
  HRIS: []
  Workday: [Workday HCM]
  SuccessFactors: []
  ADP: []
  BambooHR: []
  UKG: [Kronos]

HR credentials:
  SHRM Certification: [SHRM-CP, SHRM-SCP]
  CIPD: []
  PHR: []
  SPHR: []
