Communicating:
  Communication: [communication skills, verbal communication]
  Written Communication: [business writing]
  Public Speaking: [presentation skills]
  Active Listening: []
  Interpersonal Skills: [people skills]
  Report Writing: []

Influencing:
  Negotiation: [negotiation skills]
  Stakeholder Management: [stakeholder engagement]
  Relationship Building: []
  Conflict Resolution: [conflict management]
  Facilitation: [workshop facilitation]

Leading people:
  Leadership: [team leadership]
  People Management: [line management, staff management, team management]
  Staff Supervision: [supervisory skills]
  Coaching: []
  Mentoring: []
  Delegation: []
  Staff Scheduling: [rota planning, rostering, shift scheduling]

Thinking:
  Problem Solving: []
  Critical Thinking: []
  Analytical Skills: [analytical thinking]
  Decision Making: []
  Numeracy: []
  Creativity: [creative thinking]

Working habits:
  Time Management: []
  Attention to Detail: [detail oriented]
  Organizational Skills: [organisational skills]
  Teamwork: [team player]
  Adaptability: []
  Multitasking: []

Office suites:
  Microsoft Office: [MS Office, Office Suite]
  Excel: [Microsoft Excel, MS Excel]
  Word: [Microsoft Word, MS Word]
  PowerPoint: [Microsoft PowerPoint]
  Outlook: [Microsoft Outlook, MS Outlook]
  Google Workspace: [G Suite]
  Google Sheets: []
  Access: [Microsoft Access, MS Access]
  Adobe Acrobat: []

Collaboration tools:
  Slack: []
  Microsoft Teams: [MS Teams]
  Zoom: []
  SharePoint: []
  Notion: []
  Confluence: []
  Miro: []

Romance languages:
  Spanish: []
  French: []
  Portuguese: []
  Italian: []
  Romanian: []

Germanic languages:
  English: []
  German: []
  Dutch: []
  Swedish: []
  Norwegian: []
  Danish: []

Slavic languages:
  Russian: []
  Polish: [Polish language]
  Ukrainian: []
  Czech: []

East and Southeast Asian languages:
  Mandarin: [Mandarin Chinese]
  Cantonese: []
  Japanese: []
  Korean: []
  Vietnamese: []
  Tagalog: []

South Asian languages:
  Hindi: []
  Urdu: []
  Punjabi: []
  Bengali: []
  Tamil: []

Middle Eastern languages:
  Arabic: []
  Hebrew: []
  Turkish: []
  Persian: [Farsi]

Signed communication:
  American Sign Language: [ASL]
  British Sign Language: [BSL]
  Makaton: []
