Strategy:
  Strategic Planning: []
  Business Strategy: []
  P&L Management: [P&L]
  Executive Leadership: []
  Board Relations: []
  Entrepreneurship: []
  Management Consulting: []
  Business Planning: []

Operations:
  Operations Management: []
  Process Improvement: []
  Change Management: []
  KPI Management: []
  Cost Control: []
  Resource Planning: []
  Service Delivery: []
  Nonprofit Management: []

Projects:
  Project Management: []
  Program Management: [programme management]
  Project Planning: [project scheduling]
  Project Coordination: []
  PMP: [Project Management Professional]
  PRINCE2: []
  Earned Value Management: []
  Project Governance: []

Project tools:
  Microsoft Project: [MS Project]
  Primavera P6: [Primavera]
  Asana: []
  Trello: []
  Smartsheet: []
  Monday.com: []
