Daily care:
  Personal Care: [activities of daily living, ADLs]
  Elderly Care: [elder care]
  Dementia Care: []
  Moving and Handling: [patient transfers]
  Companionship: []
  Disability Support: []
  Care Certificate: []
  Person-Centered Care: [person-centred care]

Casework:
  Case Management: [casework]
  Care Planning: [care plans]
  Needs Assessment: []
  Discharge Planning: []
  Care Coordination: []
  Client Advocacy: []
  Welfare Benefits: []
  Housing Support: []
  LCSW: []

Protection:
  Safeguarding: []
  Child Protection: [child welfare]
  Crisis Intervention: []
  De-escalation: []
  Trauma-Informed Care: []
  CQC Standards: [CQC]

Therapy:
  Counseling: [counselling]
  Psychotherapy: []
  Cognitive Behavioral Therapy: [CBT, cognitive behavioural therapy]
  Dialectical Behavior Therapy: [DBT therapy]
  Family Therapy: []
  Group Therapy: []
  Motivational Interviewing: []
  Addiction Treatment: [substance abuse counseling]
  EMDR: []
  Mental Health Care: []
  Psychological Assessment: []
  Psychiatry: []

Behaviour:
  Applied Behavior Analysis: [ABA therapy]
  Positive Behavior Support: [positive behaviour support]
  Autism Support: []
  BCBA: []

Community:
  Community Outreach: [community engagement]
  Youth Work: []
  Volunteer Management: []
  Pastoral Care: []
  Activity Planning: []
  Preaching: []
  Theology: []

Fundraising:
  Fundraising: []
  Grant Writing: []
  Donor Relations: [donor stewardship]
  Major Gifts: []
  Grant Management: [grants management]
  Raiser's Edge: []
