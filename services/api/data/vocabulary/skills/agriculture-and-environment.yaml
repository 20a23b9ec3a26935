Crops:
  Crop Production: []
  Agronomy: []
  Irrigation: []
  Harvesting: []
  Tractor Operation: []
  Pesticide Application: []
  Soil Science: []
  Farm Management: []
  Precision Agriculture: []

Animals:
  Animal Husbandry: []
  Livestock Handling: []
  Milking: []
  Animal Care: []
  Animal Handling: []
  Horse Care: []
  Aquaculture: []
  Commercial Fishing: []
  Dog Training: []
  Pet Grooming: [dog grooming]

Veterinary:
  Veterinary Medicine: []
  Veterinary Surgery: []
  Veterinary Nursing: []
  Animal Nutrition: []

Green spaces:
  Horticulture: []
  Landscaping: []
  Gardening: []
  Lawn Care: [lawn maintenance]
  Pruning: []
  Plant Propagation: []
  Turf Management: []
  Arboriculture: [tree surgery]
  Chainsaw Operation: []
  Forestry: []

Environment:
  Environmental Science: []
  Ecology: []
  Environmental Impact Assessment: []
  Environmental Compliance: []
  Environmental Sampling: []
  Habitat Management: []
  Wildlife Management: []
  Site Remediation: []

Sustainability:
  Sustainability: []
  ESG Reporting: [ESG]
  Carbon Accounting: []
  Life Cycle Assessment: []
  ISO 14001: []
  Energy Auditing: []

Utilities:
  Water Treatment: []
  Wastewater Treatment: []
  Waste Management: []
  Recycling: []
  Power Plant Operations: []
  Meter Reading: []
  Wind Turbines: []
