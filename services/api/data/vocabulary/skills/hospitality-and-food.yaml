Cooking:
  Cooking: []
  Food Preparation: [food prep]
  Knife Skills: []
  Menu Development: [menu planning]
  Grilling: []
  Butchery: []
  Food Plating: []
  Sushi Making: []
  Pizza Making: []

Baking:
  Baking: []
  Pastry: [patisserie]
  Cake Decorating: []
  Bread Making: []
  Chocolate Work: []

Food safety:
  Food Safety: [food hygiene]
  HACCP: []
  ServSafe: []
  Allergen Awareness: []
  Food Handler Card: []
  Kitchen Sanitation: []
  Dishwashing: []

Drinks:
  Bartending: []
  Mixology: [cocktail making]
  Wine Knowledge: []
  WSET: []
  Coffee Preparation: [barista skills]
  Latte Art: []
  Responsible Alcohol Service: []
  Brewing: []
  Winemaking: []
  Cellar Management: []

Restaurants:
  Table Service: []
  Fine Dining: []
  Restaurant Management: []
  Kitchen Management: []
  Food Costing: [food cost control]
  Catering: []
  Banqueting: []

Hotels:
  Guest Services: [guest relations]
  Front Desk Operations: []
  Reservations: []
  Opera PMS: []
  Hotel Management: []
  Revenue Management: []
  Housekeeping: []
  Night Audit: []

Events and travel:
  Event Planning: [event management]
  Wedding Planning: []
  Travel Booking: []
  Itinerary Planning: []
  Amadeus: []
  Sabre GDS: []
  Tour Guiding: []
  Ticketing: []
  Casino Games: []
