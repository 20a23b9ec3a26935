# A trade is a professional field, with what its members and its vacancies are made from.
Nursing:
  titles: [Registered Nurse, Staff Nurse, Charge Nurse, Community Nurse, Pediatric Nurse]
  pay: [68000, 92000, year]
  skills: [Patient Care, Triage, Medication Administration, Wound Care, Electronic Health Records, Care Planning, Infection Control]
  qualification: BSc Nursing
  certificate: Basic Life Support
  pitch: You will look after a small group of patients from admission to discharge, on a team that plans its shifts six weeks ahead.
  duties: [Assess patients and keep their care plans current, Give medication and watch for changes, Teach patients and families what to do at home, Hand over clearly at the end of each shift, Coach students on placement]
Data Analysis:
  titles: [Data Analyst, Senior Data Analyst, BI Developer, Reporting Analyst, Analytics Engineer]
  pay: [66000, 94000, year]
  remote: true
  skills: [SQL, Excel, Power BI, Python, Data Visualization, Statistics, Tableau]
  qualification: BSc Statistics
  pitch: You will turn everyday records into answers that managers act on, and retire the spreadsheets that nobody trusts.
  duties: [Build and look after the weekly dashboards, Trace odd figures back to their source, Agree on definitions with the people who use them, Present findings in plain words, Automate reports that are still made by hand]
Software Engineering:
  titles: [Software Engineer, Senior Software Engineer, Backend Developer, Frontend Developer, C++ Developer, 'C# Developer', Mobile Developer]
  pay: [98000, 145000, year]
  remote: true
  skills: [TypeScript, PostgreSQL, React, Node.js, Python, Docker, Git, Unit Testing]
  qualification: BSc Computer Science
  pitch: You will join a team of five that ships every day and talks to its users every week.
  duties: [Design and build features from first sketch to release, Review code and write the tests that guard it, Share a light on-call rotation, Make slow pages fast, Write down decisions so that others can follow them]
Product Design:
  titles: [Product Designer, Senior Product Designer, UX Researcher, UI Designer]
  pay: [84000, 122000, year]
  remote: true
  skills: [Figma, User Research, Prototyping, Accessibility, Design Systems, Usability Testing]
  qualification: BA Interaction Design
  pitch: You will own the design of a product that people use all day, from the first interview to the last label.
  duties: [Watch real users and report what you saw, Prototype before anything is built, Keep the design system tidy, Pair with engineers through to release, Check every flow with a screen reader]
Electrical Work:
  titles: [Electrician, Maintenance Electrician, Solar Installer, Apprentice Electrician]
  pay: [27.5, 42, hour]
  skills: [Electrical Wiring, Blueprint Reading, Troubleshooting, Conduit Bending, National Electrical Code, Preventive Maintenance]
  qualification: Electrical Apprenticeship
  certificate: OSHA 30
  pitch: You will work on homes and small commercial sites within an hour of the yard, with a van and tools provided.
  duties: [Install and test panels and circuits, Find and repair faults, Read drawings and mark up changes, Prepare work for inspection, Leave each site safe and clean]
Plumbing:
  titles: [Plumber, Service Plumber, HVAC Technician, Pipefitter]
  pay: [26, 39.5, hour]
  skills: [Pipe Fitting, Soldering, Troubleshooting, Blueprint Reading, Customer Service, Preventive Maintenance]
  qualification: Plumbing Apprenticeship
  certificate: OSHA 10
  pitch: You will handle four or five calls a day, with time to do each one properly.
  duties: [Install and repair pipework and fixtures, Service boilers and heat pumps, Explain the options before starting work, Keep your van stocked, Take one weekend of call-outs in six]
Carpentry:
  titles: [Carpenter, Finish Carpenter, Cabinet Maker, Site Supervisor]
  pay: [210, 310, day]
  skills: [Framing, Finish Carpentry, Blueprint Reading, Power Tools, Cost Estimating]
  qualification: Carpentry Apprenticeship
  pitch: You will build things that are meant to last, in a crew that has mostly worked together for years.
  duties: [Set out and build from drawings, Fit doors and stairs and trim, Measure up and order materials, Show apprentices how it is done, Keep to the site's safety plan]
Teaching:
  titles: [Math Teacher, Science Teacher, Elementary School Teacher, Teaching Assistant, Special Education Teacher]
  pay: [46000, 69000, year]
  skills: [Lesson Planning, Classroom Management, Student Assessment, Curriculum Development, Differentiated Instruction]
  qualification: MA Teaching
  certificate: State Teaching License
  pitch: You will teach classes of about twenty, with a planning period every day and a mentor for your first year.
  duties: [Plan and teach lessons that reach every student, Track progress and act on it early, Keep families informed, Run one club a term, Share materials with your department]
Retail:
  titles: [Store Manager, Sales Associate, Assistant Store Manager, Visual Merchandiser, Cashier]
  pay: [17.5, 26, hour]
  skills: [Customer Service, Cash Handling, Inventory Management, Merchandising, Staff Scheduling]
  qualification: High School Diploma
  pitch: You will be the reason that customers come back, on a schedule that is posted a month ahead.
  duties: [Help customers find what suits them, Keep shelves full and prices right, Open and close the store, Count stock each week, Train new colleagues]
Logistics:
  titles: [Warehouse Supervisor, Delivery Driver, Forklift Operator, Logistics Coordinator]
  pay: [20, 29.75, hour]
  skills: [Inventory Management, Forklift Operation, Route Planning, Shipping and Receiving, Excel]
  qualification: Diploma in Supply Chain Operations
  certificate: Forklift Certification
  pitch: You will keep goods moving on day shifts, in a depot where safety really does come before speed.
  duties: [Receive and check deliveries, Plan loads and routes, Keep stock records true, Report damage and near misses, Work with carriers to fix delays]
Accounting:
  titles: [Staff Accountant, Payroll Specialist, Bookkeeper, Financial Analyst]
  pay: [54000, 82000, year]
  remote: true
  skills: [Account Reconciliation, Excel, Financial Reporting, Payroll, QuickBooks, Budgeting]
  qualification: BSc Accounting
  pitch: You will close the books in five days each month and help budget holders understand what they say.
  duties: [Reconcile accounts and explain the differences, Prepare monthly reports, Run payroll on time, Support the yearly audit, Improve one process each quarter]
Marketing:
  titles: [Marketing Manager, Content Writer, Social Media Coordinator, Marketing Intern]
  pay: [48000, 79000, year]
  remote: true
  skills: [Copywriting, SEO, Email Marketing, Google Analytics, Social Media Marketing]
  qualification: BA Communications
  pitch: You will tell our story without the hype, and measure whether anyone was listening.
  duties: [Plan and run campaigns, Write for the web and the newsletter, Interview customers, Report on what worked, Brief designers and printers]
Cooking:
  titles: [Line Cook, Sous Chef, Baker, Kitchen Manager]
  pay: [18.75, 28, hour]
  skills: [Food Safety, Menu Planning, Food Preparation, Baking, Inventory Management]
  qualification: Diploma in Culinary Arts
  certificate: Food Handler Card
  pitch: You will cook from scratch in a calm kitchen that closes two days a week.
  duties: [Prepare and cook to the recipe, Keep your station clean and labelled, Order and rotate stock, Suggest seasonal dishes, Keep the temperature logs]
Physical Therapy:
  titles: [Physical Therapist, Physical Therapist Assistant, Occupational Therapist]
  pay: [64000, 98000, year]
  skills: [Patient Care, Rehabilitation, Manual Therapy, Care Planning, Patient Education]
  qualification: Doctor of Physical Therapy
  certificate: Basic Life Support
  pitch: You will see one patient at a time, for a full forty-five minutes.
  duties: [Assess movement and set goals with each patient, Treat and teach home exercises, Record progress, Work with doctors and nurses on discharge, Lead a weekly group class]
