Property dealing:
  Real Estate Sales: [property sales]
  Real Estate License: []
  Property Valuation: [real estate appraisal]
  Leasing: [lettings]
  Commercial Real Estate: []
  Property Development: []
  Title Search: []
  RICS: []

Managing property:
  Property Management: []
  Tenant Relations: []
  Lease Administration: []
  Rent Collection: []
  Yardi: []
  AppFolio: []
  Fair Housing: []
  Social Housing: []

Facilities:
  Facilities Management: [facility management]
  Building Maintenance: []
  Building Management Systems: []
  General Repairs: []
  Locksmithing: []
  Pest Control: []
  Pool Maintenance: []
  Appliance Repair: []

Cleaning:
  Commercial Cleaning: [janitorial]
  Domestic Cleaning: [house cleaning]
  Deep Cleaning: []
  Floor Care: []
  Carpet Cleaning: []
  Window Cleaning: []
  Pressure Washing: [power washing]
  Laundry: []
