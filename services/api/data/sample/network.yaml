# `by` is a one-tap account, an organization's name, or a trade, which picks a member who works in it.
groups:
  - { name: Nurses in Data, description: 'For people moving between Nursing and Data Analysis: courses, first projects and honest stories.', by: Data Analysis, joinedBy: [seeker, Nursing, Data Analysis] }
  - { name: Accessible by Default, description: Product Design that works for everyone. Bring a screen and get a kind review., by: professional, joinedBy: [Product Design, Software Engineering] }
  - { name: Hiring Without Ghosting, description: Recruiting practices that answer every applicant., by: employer, joinedBy: [Accounting, Retail] }
  - { name: Tools and Trades, description: 'Electrical Work, Plumbing and Carpentry: codes, kit and apprenticeships.', by: Electrical Work, joinedBy: [Plumbing, Carpentry] }
  - { name: The Staff Room, description: Teaching ideas that survived a real classroom., by: Teaching, joinedBy: [Teaching] }
  - { name: Night Shift Nursing, description: Staying sharp and well when everyone else is asleep., by: Nursing, joinedBy: [Nursing, Physical Therapy] }
posts:
  - { by: professional, days: 58, text: 'We cut class set-up from eleven fields to four. Nobody has asked for the other seven back.', comments: [Which four survived?, Sending this to my team.] }
  - { by: Larkfield Health, days: 33, text: 'Our new day surgery unit opens in spring, and we are hiring nurses and therapists for it. Every applicant hears back within two weeks.' }
  - { by: professional, days: 26, text: "Three things I check before any design review:\n\n• Can I do it with only a keyboard?\n• What does it say when it goes wrong?\n• What does it look like empty?", comments: [The empty state is the one I always forget., 'Add: does it survive a very long name?'] }
  - { by: Data Analysis, days: 19, group: Nurses in Data, text: 'If you are coming from the wards, start with a question that you already care about. My first dashboard counted late discharges, and it got me the interview.', comments: ['This is encouraging, thank you.', Mine was falls by time of day.] }
  - { by: employer, days: 15, group: Hiring Without Ghosting, text: 'We put a reply date on every vacancy. The only thing that it cost us was our excuses.', comments: [How many days did you promise?] }
  - { by: Teaching, days: 13, group: The Staff Room, text: 'Two minutes of silent recall at the start of each lesson has done more for test results than anything I ever bought.' }
  - { by: professional, days: 11, group: Accessible by Default, text: 'This week: forms. Post one that you are stuck on, and we will go through it with a screen reader.', comments: [I have a date picker that needs help.] }
  - { by: Electrical Work, days: 9, group: Tools and Trades, text: 'Passed the panel inspection first time today, and my apprentice did the labelling. Proud of both.' }
  - { by: seeker, days: 7, text: 'Finished my first end-to-end project: ward staffing, from raw rosters to a dashboard that the night shift really uses. Now looking for a full-time analyst role.', picture: [3, 5, 4, 7, 6, 9, 8], comments: ['Well done, that is a hard data set.', Happy to look over your SQL any time.] }
  - { by: Pulsewick Labs, days: 5, text: 'Nurses on our pilot wards got 52 minutes of each shift back. We are hiring an analyst to help us find the next 52.' }
  - { by: Nursing, days: 4, group: Night Shift Nursing, text: 'What do you eat at four in the morning that you do not regret at six?', comments: ['Soup. Always soup.', Overnight oats.] }
  - { by: professional, days: 2.2, text: 'Completed set-ups by week, since we rewrote the error messages. Words are part of the design.', picture: [4, 4, 5, 7, 8, 8, 10], comments: [What did the old ones say?, Great result.] }
  - { by: Data Analysis, days: 1.1, text: 'Half of analysis is finding out that two departments mean different things by "active".', comments: [The other half is time zones.] }
  - { by: Software Engineering, days: 0.3, text: 'Deleted four thousand lines today and every test still passes. Best day of the quarter.' }
recommendations:
  - { for: seeker, field: Nursing, by: Nursing, text: 'She ran the calmest night shift I have worked on. She notices what is about to go wrong, says so early, and never makes you feel small for asking.' }
  - { for: professional, field: Product Design, by: Software Engineering, text: 'He brings engineers to the user interviews, so we never argue about what people need. His designs arrive with the error states already drawn.' }
requests:
  - { to: professional, by: Product Design, message: 'Would you write a few lines about our work on the teacher dashboard?' }
  - { to: seeker, by: Nursing, message: 'I am applying for a charge nurse role. Could you say something about our time on nights?' }
conversations:
  - { between: [seeker, Data Analysis], lines: ['Thanks for offering to look at my SQL. Is Thursday any good?', 'Thursday works. Send me the query that worries you most.'] }
  - { between: [Physical Therapy, employer], lines: ['Hello, is the therapist role open to four-day weeks?', 'It is. Mention it in your cover note and we will plan around it.', 'Wonderful, thank you.'] }
  - { between: [Product Design, professional], lines: ['Loved your post on empty states. Would you give that as a talk?'] }
