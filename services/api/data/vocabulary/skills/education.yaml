Teaching:
  Teaching: []
  Lesson Planning: []
  Classroom Management: []
  Differentiated Instruction: []
  Student Assessment: []
  Behavior Management: [behaviour management]
  Tutoring: []
  Parent Communication: []

Teaching credentials:
  Teaching License: [teaching certification, teaching credential]
  QTS: [Qualified Teacher Status]
  PGCE: []
  TEFL: [TESOL]
  CELTA: []

Early years:
  Childcare: [child care]
  Child Development: []
  Early Childhood Education: []
  EYFS: []
  Montessori: []
  Play-Based Learning: []
  Infant Care: []

Special education:
  Special Education: [special educational needs, SPED]
  Individualized Education Programs: [IEP, IEPs]
  Literacy Instruction: []
  Phonics: []
  ESL Instruction: [ESOL, English as a second language]

Learning design:
  Curriculum Development: [curriculum design]
  Instructional Design: []
  E-Learning: [elearning]
  Articulate Storyline: [Articulate 360]
  Adobe Captivate: []
  Training Delivery: []
  Training Needs Analysis: []
  Adult Learning: []

Learning platforms:
  Learning Management Systems: [LMS]
  Moodle: []
  Canvas LMS: []
  Google Classroom: []
  Educational Technology: [edtech]

Academic life:
  Lecturing: []
  Academic Research: []
  Academic Writing: []
  Academic Advising: []
  Student Recruitment: []
  Career Counseling: [careers guidance, career coaching]
  School Leadership: []
  Student Information Systems: []
  Financial Aid: []

Collections:
  Cataloging: [cataloguing]
  Collection Management: [collections management]
  Reference Services: []
  Archiving: []
  Digital Preservation: []
  Curation: []
  Art Conservation: []
