Hair and beauty:
  Hairdresser: { names: [Hair Stylist, Hairstylist, Cosmetologist, Hair Colourist, Salon Stylist, Salon Assistant], related: [Barber, Salon Manager, Beauty Therapist], skills: [Hair Cutting, Hair Coloring, Hair Styling, Client Consultation, Cosmetology License] }
  Barber: { names: [Master Barber, Men's Hairdresser, Barber Stylist, Licensed Barber, Gents Barber], related: [Hairdresser, Salon Manager, Beauty Therapist], skills: [Barbering, Hair Cutting, Hair Styling, Client Consultation, Customer Service] }
  Beauty Therapist: { names: [Esthetician, Aesthetician, Beautician, Lash Technician, Skin Therapist, Laser Technician, Waxing Specialist], related: [Nail Technician, Makeup Artist, Massage Therapist], skills: [Facials, Skin Care, Waxing, Lash Extensions, Client Consultation] }
  Nail Technician: { names: [Manicurist, Nail Tech, Nail Artist, Pedicurist, Nail Stylist], related: [Beauty Therapist, Makeup Artist, Hairdresser], skills: [Manicure, Pedicure, Nail Art, Client Consultation, Infection Control] }
  Makeup Artist: { names: [MUA, Make-up Artist, Bridal Makeup Artist, Hair and Makeup Artist, SFX Makeup Artist], related: [Beauty Therapist, Beauty Advisor, Hairdresser], skills: [Makeup Application, Skin Care, Hair Styling, Client Consultation, Creativity] }
  Tattoo Artist: { names: [Tattooist, Body Piercer, Permanent Makeup Artist, Tattooer, Microblading Artist], related: [Illustrator, Makeup Artist, Artist], skills: [Tattooing, Drawing, Infection Control, Client Consultation, Illustration] }
  Salon Manager: { names: [Spa Manager, Salon Owner, Spa Director, Beauty Salon Manager, Salon Coordinator], related: [Hairdresser, Beauty Therapist, Store Manager], skills: [People Management, Appointment Scheduling, Customer Service, Retail Sales, Inventory Management] }

Wellbeing:
  Massage Therapist: { names: [Licensed Massage Therapist, LMT, Masseuse, Spa Therapist, Sports Massage Therapist], related: [Complementary Therapist, Beauty Therapist, Therapy Assistant], skills: [Massage Therapy, Deep Tissue Massage, Sports Massage, Anatomy and Physiology, Client Consultation] }
  Complementary Therapist: { names: [Acupuncturist, Holistic Therapist, Reflexologist, Naturopath, Herbalist, Aromatherapist], related: [Massage Therapist, Health Coach, Chiropractor], skills: [Acupuncture, Reflexology, Aromatherapy, Client Consultation, Anatomy and Physiology] }
  Health Coach: { names: [Wellness Coach, Life Coach, Nutrition Coach, Wellbeing Advisor, Weight Loss Consultant], related: [Personal Trainer, Dietitian, Health Educator], skills: [Coaching, Motivational Interviewing, Nutrition Counseling, Health Promotion, Active Listening] }

Fitness and sport:
  Personal Trainer: { names: [Fitness Trainer, Fitness Coach, Certified Personal Trainer, Gym Instructor, Strength and Conditioning Coach], related: [Fitness Instructor, Sports Coach, Athletic Trainer], skills: [Personal Training, Strength and Conditioning, Fitness Assessment, Nutrition Counseling, CPR] }
  Fitness Instructor: { names: [Group Fitness Instructor, Yoga Teacher, Yoga Instructor, Pilates Instructor, Spin Instructor, Group Exercise Instructor], related: [Personal Trainer, Sports Coach, Health Coach], skills: [Group Fitness, Yoga, Pilates, Anatomy and Physiology, CPR] }
  Sports Coach: { names: [Athletic Coach, Football Coach, Soccer Coach, Tennis Coach, Basketball Coach, Gymnastics Coach, Golf Professional], related: [Physical Education Teacher, Personal Trainer, Athlete], skills: [Sports Coaching, Strength and Conditioning, Safeguarding, First Aid, Talent Scouting] }
  Athletic Trainer: { names: [Sports Therapist, Exercise Physiologist, Sports Scientist, Kinesiologist, Sports Rehabilitator], related: [Physical Therapist, Personal Trainer, Massage Therapist], skills: [Injury Prevention, Rehabilitation, Sports Science, Therapeutic Exercise, First Aid] }
  Athlete: { names: [Professional Athlete, Footballer, Sportsperson, Professional Player, Jockey], related: [Sports Coach, Personal Trainer, Referee], skills: [Strength and Conditioning, Teamwork, Injury Prevention, Sports Science, Adaptability] }
  Referee: { names: [Umpire, Sports Official, Match Official, Scorekeeper, Line Judge], related: [Sports Coach, Athlete, Recreation Worker], skills: [Officiating, Decision Making, Conflict Resolution, Communication, First Aid] }

Recreation:
  Lifeguard: { names: [Pool Lifeguard, Beach Lifeguard, Swim Instructor, Swimming Teacher, Pool Attendant], related: [Recreation Worker, Sports Coach, Outdoor Instructor], skills: [Lifeguarding, CPR, First Aid, Swimming Instruction, Emergency Response] }
  Recreation Worker: { names: [Recreation Assistant, Camp Counselor, Leisure Assistant, Recreation Coordinator, Activity Leader], related: [Outdoor Instructor, Youth Worker, Lifeguard], skills: [Activity Planning, First Aid, Safeguarding, Customer Service, Childcare] }
  Outdoor Instructor: { names: [Ski Instructor, Climbing Instructor, Adventure Guide, Dive Instructor, Mountain Guide, Sailing Instructor], related: [Recreation Worker, Tour Guide, Sports Coach], skills: [Outdoor Leadership, First Aid, Risk Assessment, Sports Coaching, Activity Planning] }
  Leisure Center Manager: { names: [Gym Manager, Fitness Manager, Leisure Centre Manager, Athletic Director, Recreation Manager, Club Manager], related: [Recreation Worker, Personal Trainer, Facilities Manager], skills: [Operations Management, People Management, Budgeting, Customer Retention, Facilities Management] }

Household and funeral services:
  Household Manager: { names: [Butler, House Manager, Private Household Manager, Family Assistant, Lifestyle Manager], related: [Housekeeper, Concierge, Executive Assistant], skills: [Housekeeping, Staff Supervision, Calendar Management, Table Service, Vendor Management] }
  Funeral Director: { names: [Undertaker, Mortician, Funeral Arranger, Funeral Home Manager, Funeral Celebrant], related: [Mortuary Technician, Minister of Religion, Event Planner], skills: [Funeral Arranging, Bereavement Support, Embalming, Customer Service, Event Planning] }
  Mortuary Technician: { names: [Embalmer, Funeral Attendant, Crematory Operator, Funeral Service Operative, Autopsy Technician], related: [Funeral Director, Hospital Porter, Laboratory Technician], skills: [Embalming, Infection Control, Anatomy and Physiology, Manual Handling, Bereavement Support] }
