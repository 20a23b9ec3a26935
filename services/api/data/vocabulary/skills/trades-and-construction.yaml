Electrical work:
  Electrical Wiring: []
  Electrical Installation: []
  Electrical Troubleshooting: [electrical fault finding]
  National Electrical Code: [NEC code]
  "18th Edition": [BS 7671]
  Conduit Bending: []
  High Voltage: []
  Solar Installation: [solar PV]
  Fire Alarm Systems: []
  Low Voltage Systems: []

Pipework:
  Plumbing: []
  Pipefitting: [pipe fitting]
  Drainage: []
  Gas Fitting: []
  Gas Safe: []
  Brazing: []
  Fire Sprinkler Systems: []
  Backflow Prevention: []

Heating and cooling:
  HVAC: []
  Refrigeration: []
  Boiler Maintenance: [boiler repair]
  Heat Pumps: []
  Ductwork: []
  EPA 608: []
  F-Gas: []

Woodwork:
  Carpentry: []
  Joinery: []
  Wood Framing: [rough carpentry]
  Cabinetmaking: [cabinetry]
  Woodworking: []
  Formwork: []
  Wood Finishing: []

Masonry:
  Bricklaying: []
  Masonry: [stonemasonry]
  Concrete Work: [concrete finishing]
  Repointing: []
  Rebar Installation: [steel fixing]
  Paving: []

Finishes:
  Painting and Decorating: []
  Spray Painting: []
  Plastering: []
  Drywall: [drylining, sheetrock]
  Tiling: [tile setting]
  Flooring Installation: [floor laying]
  Surface Preparation: []
  Wallpapering: []

Building envelope:
  Roofing: []
  Glazing: []
  Insulation Installation: []
  Waterproofing: []
  Cladding: []

Site work:
  Excavation: []
  Heavy Equipment Operation: [plant operation]
  Groundworks: []
  Demolition: []
  Site Grading: []
  Drilling: []
  Blasting: []
  Pipe Laying: []

Lifting and height:
  Crane Operation: []
  Rigging: []
  Scaffolding: []
  Steel Erection: []
  Working at Height: [fall protection]
  IPAF: []
  NCCCO: []

Site safety:
  OSHA 10: []
  OSHA 30: []
  CSCS: [CSCS card]
  SMSTS: []
  CPCS: []
  Confined Spaces: [confined space entry]
  Lockout Tagout: [LOTO]
  Asbestos Abatement: [asbestos removal]

Trade basics:
  Blueprint Reading: [reading blueprints]
  Hand Tools: []
  Power Tools: []
  Building Codes: [building regulations]
  Manual Handling: []

Running projects on site:
  Construction Management: []
  Site Management: []
  Subcontractor Management: []
  Cost Estimating: [cost estimation]
  Quantity Surveying: []
  Quantity Takeoff: [takeoffs]
  Procore: []
  Bluebeam: []
  Building Inspection: []
  JCT Contracts: []
