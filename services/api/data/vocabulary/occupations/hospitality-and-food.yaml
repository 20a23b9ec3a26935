Kitchen:
  Head Chef: { names: [Executive Chef, Chef de Cuisine, Kitchen Manager, Chef Manager, Culinary Director], related: [Sous Chef, Chef, Catering Manager], skills: [Kitchen Management, Menu Development, Food Costing, Cooking, Food Safety] }
  Sous Chef: { names: [Second Chef, Executive Sous Chef, Assistant Kitchen Manager, Kitchen Supervisor, Deputy Head Chef], related: [Head Chef, Chef, Cook], skills: [Cooking, Kitchen Management, Staff Supervision, Food Safety, Menu Development] }
  Chef: { names: [Chef de Partie, CDP, Commis Chef, Private Chef, Sushi Chef, Pizza Chef, Banquet Chef, Grill Chef], related: [Cook, Sous Chef, Pastry Chef], skills: [Cooking, Food Preparation, Knife Skills, Food Safety, Food Plating] }
  Cook: { names: [Line Cook, Prep Cook, Grill Cook, Short Order Cook, School Cook, Breakfast Cook, Restaurant Cook], related: [Chef, Kitchen Assistant, Fast Food Worker], skills: [Cooking, Food Preparation, Food Safety, Grilling, Knife Skills] }
  Kitchen Assistant: { names: [Kitchen Porter, Dishwasher, Kitchen Hand, Kitchen Helper, Pot Washer, Kitchen Steward], related: [Catering Assistant, Cook, Cleaner], skills: [Dishwashing, Kitchen Sanitation, Food Preparation, Food Safety, Teamwork] }

Food crafts:
  Baker: { names: [Bread Baker, Artisan Baker, Bakery Assistant, Production Baker, Bakery Manager], related: [Pastry Chef, Cook, Food Production Worker], skills: [Baking, Bread Making, Pastry, Food Safety, Allergen Awareness] }
  Pastry Chef: { names: [Patissier, Pastry Cook, Cake Decorator, Chocolatier, Confectioner], related: [Baker, Chef, Cook], skills: [Pastry, Baking, Cake Decorating, Chocolate Work, Food Safety] }
  Butcher: { names: [Meat Cutter, Fishmonger, Meat Clerk, Boner, Slaughterer], related: [Food Production Worker, Cook, Chef], skills: [Butchery, Knife Skills, Food Safety, Customer Service, HACCP] }
  Brewer: { names: [Brewmaster, Distiller, Winemaker, Cellar Hand, Brewery Operative], related: [Process Operator, Food Scientist, Sommelier], skills: [Brewing, Winemaking, Cellar Management, Quality Control, Food Safety] }

Food and drink service:
  Server: { names: [Waiter, Waitress, Waiting Staff, Food Server, Banquet Server, Wait Staff, Food and Beverage Assistant], related: [Bartender, Restaurant Host, Busser], skills: [Table Service, Customer Service, Point of Sale, Upselling, Allergen Awareness] }
  Bartender: { names: [Bar Staff, Mixologist, Barman, Barmaid, Barback, Bar Attendant], related: [Server, Barista, Bar Manager], skills: [Bartending, Mixology, Responsible Alcohol Service, Cash Handling, Customer Service] }
  Barista: { names: [Coffee Shop Assistant, Cafe Assistant, Coffee Maker, Cafe Team Member, Espresso Bar Attendant], related: [Fast Food Worker, Server, Bartender], skills: [Coffee Preparation, Latte Art, Customer Service, Cash Handling, Food Safety] }
  Restaurant Host: { names: [Host, Hostess, Greeter, Maitre d', Front of House Host], related: [Server, Busser, Receptionist], skills: [Guest Services, Reservations, Customer Service, Table Service, Multitasking] }
  Busser: { names: [Food Runner, Server Assistant, Dining Room Attendant, Busboy, Glass Collector], related: [Server, Kitchen Assistant, Restaurant Host], skills: [Table Service, Kitchen Sanitation, Teamwork, Customer Service, Food Safety] }
  Fast Food Worker: { names: [Crew Member, Restaurant Team Member, Counter Attendant, Sandwich Maker, Deli Clerk, Drive-Thru Attendant], related: [Catering Assistant, Cashier, Cook], skills: [Food Preparation, Customer Service, Cash Handling, Food Safety, Point of Sale] }
  Catering Assistant: { names: [Food Service Worker, Cafeteria Worker, Dietary Aide, Canteen Assistant, Food Service Assistant], related: [Kitchen Assistant, Fast Food Worker, Cook], skills: [Food Preparation, Food Safety, Catering, Kitchen Sanitation, Customer Service] }
  Sommelier: { names: [Wine Steward, Wine Director, Wine Specialist, Wine Waiter, Tasting Room Associate], related: [Server, Bartender, Bar Manager], skills: [Wine Knowledge, WSET, Fine Dining, Cellar Management, Upselling] }

Venue management:
  Restaurant Manager: { names: [Restaurant General Manager, Front of House Manager, Cafe Manager, Restaurant Supervisor, Dining Room Manager, Restaurant Shift Manager], related: [Catering Manager, Bar Manager, Store Manager], skills: [Restaurant Management, Staff Scheduling, Food Safety, Food Costing, Customer Service] }
  Bar Manager: { names: [Pub Manager, Bar Supervisor, Beverage Manager, Publican, Nightclub Manager], related: [Restaurant Manager, Bartender, Catering Manager], skills: [Bartending, Cellar Management, Inventory Management, Staff Scheduling, Responsible Alcohol Service] }
  Catering Manager: { names: [Food and Beverage Manager, F&B Manager, Food Service Manager, Banquet Manager, Dining Services Director, Dietary Manager], related: [Restaurant Manager, Head Chef, Event Planner], skills: [Catering, Food Costing, Food Safety, People Management, Banqueting] }
  Hotel Manager: { names: [Hotel General Manager, Front Office Manager, Resort Manager, Guest Services Manager, Hospitality Manager, Hotel Duty Manager], related: [Hotel Receptionist, Restaurant Manager, Revenue Manager], skills: [Hotel Management, Guest Services, Revenue Management, People Management, Budgeting] }
  Revenue Manager: { names: [Hotel Revenue Manager, Yield Manager, Reservations Manager, Revenue Management Analyst, Director of Revenue Management], related: [Hotel Manager, Pricing Analyst, Sales Operations Analyst], skills: [Revenue Management, Pricing Strategy, Forecasting, Opera PMS, Excel] }

Guest services:
  Hotel Receptionist: { names: [Front Desk Agent, Guest Service Agent, Night Auditor, Reservations Agent, Hotel Desk Clerk], related: [Receptionist, Concierge, Hotel Manager], skills: [Front Desk Operations, Guest Services, Reservations, Opera PMS, Cash Handling] }
  Concierge: { names: [Hotel Concierge, Residential Concierge, Guest Relations Officer, Doorman, Bellhop, Hotel Porter], related: [Hotel Receptionist, Receptionist, Household Manager], skills: [Guest Services, Reservations, Customer Service, Itinerary Planning, Communication] }
  Attractions Attendant: { names: [Ride Operator, Usher, Box Office Assistant, Visitor Services Assistant, Event Staff, Cinema Team Member], related: [Cashier, Recreation Worker, Restaurant Host], skills: [Guest Services, Ticketing, Cash Handling, Crowd Control, Customer Service] }
  Casino Dealer: { names: [Croupier, Table Games Dealer, Poker Dealer, Slot Attendant, Betting Shop Clerk], related: [Cashier, Attractions Attendant, Bartender], skills: [Casino Games, Cash Handling, Numeracy, Customer Service, Attention to Detail] }

Events and travel:
  Event Planner: { names: [Event Manager, Events Coordinator, Wedding Planner, Conference Organiser, Meeting Planner, Event Producer], related: [Catering Manager, Marketing Coordinator, Project Coordinator], skills: [Event Planning, Vendor Management, Budgeting, Negotiation, Project Coordination] }
  Travel Agent: { names: [Travel Consultant, Travel Advisor, Business Travel Consultant, Tour Operator, Travel Coordinator], related: [Tour Guide, Hotel Receptionist, Passenger Service Agent], skills: [Travel Booking, Itinerary Planning, Amadeus, Customer Service, B2C Sales] }
  Tour Guide: { names: [Tour Leader, Tourist Guide, Holiday Representative, Museum Guide, Tour Director], related: [Travel Agent, Outdoor Instructor, Attractions Attendant], skills: [Tour Guiding, Public Speaking, Itinerary Planning, Customer Service, First Aid] }
