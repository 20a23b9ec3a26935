Bedside care:
  Patient Care: [direct patient care]
  Vital Signs: []
  Patient Assessment: [nursing assessment]
  Wound Care: [tissue viability]
  Catheter Care: [catheterization, catheterisation]
  Patient Education: []
  Infection Control: [infection prevention]

Medicines and injections:
  Medication Administration: [administering medication]
  IV Therapy: [intravenous therapy, infusion therapy]
  Phlebotomy: [venipuncture, venepuncture, blood draws]
  Immunization: [immunisation, vaccine administration]
  Cannulation: []

Life support:
  BLS: [Basic Life Support]
  ACLS: [Advanced Cardiac Life Support, Advanced Cardiovascular Life Support]
  PALS: [Pediatric Advanced Life Support]
  CPR: [cardiopulmonary resuscitation]
  First Aid: []
  NRP: [Neonatal Resuscitation Program]

Acute care:
  Triage: []
  Critical Care: [intensive care, ICU]
  Emergency Medicine: []
  Trauma Care: []
  Airway Management: []
  Mechanical Ventilation: [ventilator management]
  Prehospital Care: [pre-hospital care]
  EMT Certification: [NREMT]
  Oxygen Therapy: []

Nursing licences:
  RN License: [RN licence, RN licensure, NCLEX-RN]
  LPN License: [LVN license]
  CNA Certification: []
  NMC Registration: [NMC PIN]
  APRN License: []
  CCRN: []

Medical practice:
  Clinical Diagnosis: [differential diagnosis]
  Treatment Planning: []
  Prescribing: []
  Physical Examination: []
  Primary Care: []
  Internal Medicine: []
  Chronic Disease Management: []
  Telehealth: [telemedicine]
  Medical License: [GMC registration, medical licence]

Medical specialties:
  Cardiology: []
  Oncology: []
  Neurology: []
  Dermatology: []
  Geriatrics: []
  Palliative Care: [end of life care, hospice care]
  Dialysis: [hemodialysis, haemodialysis]
  Chemotherapy: []
  Pathology: []
  Occupational Health: []

Mother and child:
  Pediatrics: [paediatrics]
  Obstetrics: []
  Gynecology: [gynaecology]
  Labor and Delivery: [intrapartum care]
  Prenatal Care: [antenatal care]
  Postnatal Care: [postpartum care]
  Neonatal Care: [NICU]
  Lactation Support: [breastfeeding support]

Operating room:
  Surgery: [surgical procedures]
  Perioperative Care: []
  Anesthesia: [anaesthesia]
  Aseptic Technique: [sterile technique]
  Sterile Processing: [instrument sterilization]
  Surgical Assisting: []
  Pain Management: []
  Orthopedics: [orthopaedics]

Imaging:
  Radiography: [x-ray]
  MRI: [magnetic resonance imaging]
  CT Scanning: [computed tomography]
  Sonography: [ultrasound]
  Mammography: []
  Nuclear Medicine: []
  Radiation Safety: [radiation protection]
  Radiation Therapy: [radiotherapy]
  PACS: []
  ARRT: []

Physiological testing:
  ECG: [EKG, electrocardiography]
  Echocardiography: []
  Spirometry: [pulmonary function testing]
  EEG: []
  Polysomnography: []

Rehabilitation:
  Physical Therapy: [physiotherapy]
  Occupational Therapy: []
  Manual Therapy: []
  Therapeutic Exercise: [exercise prescription]
  Rehabilitation: []
  Gait Training: []
  Assistive Technology: []
  Orthotics: []
  HCPC Registration: []
  Acupuncture: []

Speech and hearing:
  Speech Therapy: [speech-language pathology]
  Dysphagia: []
  Audiometry: [hearing tests]
  Hearing Aid Fitting: []
  Augmentative Communication: []

Pharmacy:
  Dispensing: [prescription dispensing]
  Pharmacology: []
  Compounding: []
  Medication Review: [medication reconciliation, medication therapy management]
  PTCB: [CPhT]

Dentistry:
  Restorative Dentistry: []
  Oral Hygiene: []
  Dental Radiography: [dental x-rays]
  Chairside Assisting: []
  Periodontics: []
  Orthodontics: []
  Endodontics: []
  Dental Prosthetics: []
  Dentrix: []

Eye care:
  Eye Examination: [eye exams]
  Contact Lens Fitting: []
  Optical Dispensing: []
  Retinal Imaging: []

Health records:
  Electronic Health Records: [EHR, EMR, electronic medical records]
  Epic: [Epic Systems, EpicCare]
  Cerner: []
  Meditech: []
  Clinical Documentation: []
  Medical Terminology: []
  HIPAA: []
  HL7: []
  FHIR: []

Medical revenue:
  Medical Coding: [clinical coding]
  ICD-10: []
  CPT Coding: []
  Medical Billing: []
  Insurance Verification: []
  Prior Authorization: []
  Revenue Cycle Management: []
  Utilization Review: []

Clinical laboratory:
  Hematology: [haematology]
  Clinical Chemistry: []
  Histology: []
  Specimen Processing: [specimen collection]
  Blood Banking: []

Population health:
  Public Health: []
  Epidemiology: []
  Health Promotion: [health education]
  Clinical Governance: []
  Patient Safety: []
  Healthcare Management: [healthcare administration]

Nutrition:
  Clinical Nutrition: [medical nutrition therapy, dietetics]
  Nutrition Counseling: [nutrition coaching]
  Meal Planning: []
