seeker:
  details:
    location: Portland, OR
    summary: Eight years on hospital wards taught me which numbers matter. I now build the dashboards that I wished I had.
    interests: [Healthcare, Statistics]
    phone: +1 503 555 0142
    contactEmail: maya@sample.example
  fields:
    Data Analysis:
      - { kind: experience, title: Clinical Data Analyst, organization: Alder Coast Medical Center, startDate: 2024-09, description: Built the ward staffing dashboard in Power BI and wrote the SQL behind the monthly falls report. }
      - { kind: skill, title: SQL }
      - { kind: skill, title: Excel }
      - { kind: skill, title: Power BI }
      - { kind: skill, title: Statistics }
      - { kind: achievement, title: Cut the monthly report from three days to an hour, startDate: 2025-04 }
      - { kind: certificate, title: Data Analytics Certificate, organization: Rivermouth Technical Institute, startDate: 2024-06 }
    Nursing:
      - { kind: experience, title: Charge Nurse, organization: Alder Coast Medical Center, startDate: 2021-03, endDate: 2024-08, description: 'Led a 28-bed surgical ward at night, with triage and care planning for each admission.' }
      - { kind: experience, title: Registered Nurse, organization: Pinemarch General Hospital, startDate: 2017-08, endDate: 2021-02 }
      - { kind: skill, title: Patient Care }
      - { kind: skill, title: Triage }
      - { kind: skill, title: Electronic Health Records }
      - { kind: qualification, title: BSc Nursing, organization: Pinemarch State University, startDate: '2013', endDate: '2017' }
      - { kind: certificate, title: Basic Life Support, startDate: 2025-01 }
professional:
  details:
    location: Austin, TX
    summary: I design the unglamorous parts of software, where people lose the most time.
    interests: [Accessibility, Teaching]
    links: ['https://portfolio.sample.example']
  fields:
    Product Design:
      - { kind: experience, title: Senior Product Designer, organization: Brightslate Learning, startDate: 2022-05, description: Run user research with teachers and look after the design system in Figma. }
      - { kind: experience, title: UI Designer, organization: Ledgerloom, startDate: 2018-01, endDate: 2022-04 }
      - { kind: skill, title: Figma }
      - { kind: skill, title: User Research }
      - { kind: skill, title: Accessibility }
      - { kind: achievement, title: Halved drop-outs in class set-up, organization: Brightslate Learning, startDate: '2025' }
      - { kind: qualification, title: BA Interaction Design, organization: Alder Coast College, startDate: '2014', endDate: '2017' }
employer:
  details:
    location: Portland, OR
    summary: I answer every application, because I remember sending them.
    interests: [Nursing, Data Analysis]
  fields:
    Recruiting:
      - { kind: experience, title: Head of People, organization: Larkfield Health, startDate: 2020-02 }
      - { kind: skill, title: Interviewing }
      - { kind: skill, title: Workforce Planning }
