Hair:
  Hair Cutting: [haircutting]
  Hair Coloring: [hair colouring]
  Hair Styling: []
  Barbering: []
  Hair Extensions: []
  Cosmetology License: []

Beauty:
  Skin Care: [skincare]
  Facials: []
  Waxing: []
  Makeup Application: [makeup artistry]
  Manicure: [manicures]
  Pedicure: [pedicures]
  Nail Art: []
  Lash Extensions: []
  Laser Hair Removal: []
  Tattooing: []
  Client Consultation: []

Bodywork:
  Massage Therapy: []
  Deep Tissue Massage: []
  Sports Massage: []
  Aromatherapy: []
  Reflexology: []
  Anatomy and Physiology: []

Fitness:
  Personal Training: []
  Group Fitness: []
  Strength and Conditioning: []
  Fitness Assessment: []
  Yoga: []
  Pilates: []
  NASM: []

Sport:
  Sports Coaching: []
  Sports Science: []
  Officiating: [refereeing]
  Talent Scouting: []
  Lifeguarding: []
  NPLQ: []
  Swimming Instruction: []
  Outdoor Leadership: []
  Injury Prevention: []

Funerals:
  Funeral Arranging: []
  Embalming: []
  Bereavement Support: []
