Machining:
  CNC Machining: [CNC]
  CNC Programming: []
  G-Code: []
  Milling: []
  Lathe Operation: []
  Precision Grinding: []
  Mastercam: []
  Toolmaking: []
  Machine Setup: []

Metalwork:
  Welding: []
  MIG Welding: [GMAW]
  TIG Welding: [GTAW]
  Stick Welding: [SMAW, MMA welding]
  Metal Fabrication: []
  Sheet Metal: []
  Press Brake: []
  Laser Cutting: []
  Metal Casting: []

Production:
  Machine Operation: []
  Mechanical Assembly: []
  Electronic Assembly: []
  Soldering: []
  Packaging: []
  Injection Molding: [injection moulding]
  Batch Processing: []
  Food Processing: []
  Powder Coating: []
  "3D Printing": [additive manufacturing]
  Printing Press Operation: []

Improvement:
  Lean: [lean manufacturing]
  Six Sigma: [Lean Six Sigma]
  Kaizen: []
  "5S": []
  Continuous Improvement: []
  Root Cause Analysis: []
  Value Stream Mapping: []
  Time and Motion Studies: []

Quality:
  Quality Control: []
  Quality Assurance: []
  Quality Inspection: []
  ISO 9001: []
  ISO 13485: []
  AS9100: []
  Statistical Process Control: [SPC]
  CAPA: []
  GMP: [cGMP, good manufacturing practice]
  PPAP: []
  Quality Auditing: []

Measurement:
  Metrology: []
  Calibration: []
  CMM: [coordinate measuring machine]
  Non-Destructive Testing: [NDT]
  Precision Measurement: []

Maintenance:
  Preventive Maintenance: [preventative maintenance, planned maintenance]
  Mechanical Repair: []
  Hydraulics: []
  Pneumatics: []
  Troubleshooting: [fault finding]
  CMMS: []
  Equipment Installation: []

Production control:
  Production Planning: [production scheduling]
  Production Management: []
  MRP: [material requirements planning]
  Capacity Planning: []
  Manufacturing Processes: []

Textiles:
  Sewing: []
  Pattern Making: [pattern cutting]
  Garment Alterations: []
  Upholstery: []
  Textiles: []
