Graphic design:
  Graphic Designer: { names: [Graphic Artist, Visual Designer, Brand Designer, Creative Designer, Artworker, Print Designer, Packaging Designer, Production Artist], related: [Art Director, Illustrator, Web Designer], skills: [Graphic Design, Adobe Illustrator, Photoshop, InDesign, Typography] }
  Art Director: { names: [Creative Director, Design Director, Head of Creative, Design Manager, Creative Manager], related: [Graphic Designer, Product Designer, Brand Manager], skills: [Art Direction, Brand Identity, Graphic Design, Adobe Creative Suite, Leadership] }
  Illustrator: { names: [Concept Artist, Digital Artist, Storyboard Artist, "2D Artist", Cartoonist], related: [Graphic Designer, Animator, Artist], skills: [Illustration, Drawing, Photoshop, Adobe Illustrator, Storyboarding] }
  Photographer: { names: [Portrait Photographer, Wedding Photographer, Product Photographer, Photojournalist, Retoucher, Photo Editor], related: [Videographer, Graphic Designer, Content Creator], skills: [Photography, Photo Editing, Lightroom, Photoshop, Studio Lighting] }

Digital design:
  UX Designer: { names: [User Experience Designer, UX/UI Designer, UI/UX Designer, Interaction Designer, Information Architect, Service Designer], related: [Product Designer, UI Designer, UX Researcher], skills: [UX Design, Figma, Wireframing, User Research, Usability Testing] }
  Product Designer: { names: [Digital Product Designer, Product Design Manager, App Designer, Design Systems Designer, Head of Product Design], related: [UX Designer, UI Designer, Industrial Designer], skills: [UX Design, UI Design, Figma, Prototyping, Design Systems] }
  UI Designer: { names: [User Interface Designer, Interface Designer, Visual UI Designer, Mobile UI Designer, UI Artist], related: [UX Designer, Product Designer, Web Designer], skills: [UI Design, Figma, Design Systems, Typography, Prototyping] }
  UX Researcher: { names: [User Researcher, Design Researcher, Usability Analyst, User Experience Researcher, Human Factors Specialist], related: [UX Designer, Market Research Analyst, Product Designer], skills: [User Research, Usability Testing, Qualitative Research, Survey Design, Interviewing] }
  Web Designer: { names: [Website Designer, Digital Designer, Webflow Designer, WordPress Designer, Landing Page Designer], related: [UI Designer, Graphic Designer, Web Developer], skills: [Web Design, Figma, HTML, CSS, WordPress] }
  Content Designer: { names: [UX Writer, UX Copywriter, Product Writer, Conversation Designer, UX Content Strategist], related: [Copywriter, UX Designer, Technical Writer], skills: [UX Writing, Content Strategy, Web Accessibility, User Research, Figma] }

Animation and 3D:
  Animator: { names: ["3D Animator", "2D Animator", Character Animator, Technical Animator, Stop Motion Animator], related: [Motion Designer, "3D Artist", Illustrator], skills: [Animation, Maya, Storyboarding, Blender, After Effects] }
  Motion Designer: { names: [Motion Graphics Designer, Motion Graphics Artist, Multimedia Designer, After Effects Artist, Broadcast Designer], related: [Animator, Video Editor, Graphic Designer], skills: [Motion Graphics, After Effects, Cinema 4D, Animation, Adobe Illustrator] }
  "3D Artist": { names: ["3D Modeler", Game Artist, Environment Artist, Character Artist, VFX Artist, Technical Artist, Compositor, "3D Visualiser"], related: [Animator, Motion Designer, Game Developer], skills: ["3D Modeling", Blender, Maya, ZBrush, Visual Effects] }

"Spaces, objects and fashion":
  Interior Designer: { names: [Interior Architect, Interior Decorator, Kitchen Designer, Space Planner, FF&E Designer, Home Stager], related: [Architect, Set Designer, Visual Merchandiser], skills: [Interior Design, Space Planning, AutoCAD, SketchUp, Client Consultation] }
  Industrial Designer: { names: [Furniture Designer, Consumer Product Designer, Toy Designer, Automotive Designer, Model Maker], related: [Mechanical Engineer, Product Designer, Interior Designer], skills: [Industrial Design, SolidWorks, Prototyping, Rhino 3D, "3D Rendering"] }
  Set Designer: { names: [Production Designer, Scenic Designer, Exhibition Designer, Prop Maker, Set Decorator], related: [Interior Designer, Stage Technician, Art Director], skills: [Set Design, SketchUp, Technical Drawing, Art Direction, Carpentry] }
  Fashion Designer: { names: [Apparel Designer, Textile Designer, Costume Designer, Footwear Designer, Garment Technologist, Womenswear Designer], related: [Tailor, Fashion Stylist, Retail Buyer], skills: [Fashion Design, Pattern Making, Tech Packs, Adobe Illustrator, Textiles] }
  Fashion Stylist: { names: [Personal Stylist, Wardrobe Stylist, Personal Shopper, Image Consultant, Wardrobe Assistant], related: [Fashion Designer, Visual Merchandiser, Retail Sales Associate], skills: [Fashion Styling, Trend Forecasting, Clienteling, Client Consultation, Creativity] }
  Artist: { names: [Fine Artist, Sculptor, Muralist, Ceramicist, Potter, Printmaker, Glassblower], related: [Illustrator, Jeweler, Arts Teacher], skills: [Fine Art, Drawing, Sculpture, Ceramics, Creativity] }
  Jeweler: { names: [Jeweller, Goldsmith, Bench Jeweler, Jewelry Designer, Watchmaker, Engraver], related: [Artist, Industrial Designer, Dental Technician], skills: [Jewelry Making, Engraving, Soldering, CAD, Attention to Detail] }

Performing arts:
  Actor: { names: [Actress, Voice Actor, Performer, Voiceover Artist, Entertainer, Comedian], related: [Dancer, Presenter, Musician], skills: [Acting, Voice Acting, Singing, Public Speaking, Creativity] }
  Musician: { names: [Singer, Composer, Instrumentalist, Songwriter, Music Director, Pianist, Guitarist], related: [Arts Teacher, Sound Engineer, Actor], skills: [Music Performance, Music Theory, Music Composition, Singing, Music Production] }
  DJ: { names: [Disc Jockey, Club DJ, Wedding DJ, Mobile DJ, Event DJ], related: [Musician, Sound Engineer, Presenter], skills: [DJing, Live Sound, Music Production, Ableton Live, Public Speaking] }
  Dancer: { names: [Choreographer, Ballet Dancer, Professional Dancer, Dance Captain, Contemporary Dancer], related: [Actor, Arts Teacher, Fitness Instructor], skills: [Dance, Choreography, Acting, Teamwork, Injury Prevention] }
  Fashion Model: { names: [Model, Fit Model, Runway Model, Commercial Model, Photographic Model], related: [Actor, Brand Ambassador, Content Creator], skills: [Acting, Fashion Styling, Content Creation, Adaptability, Communication] }
  Stage Technician: { names: [Stagehand, Lighting Technician, Theatre Technician, Stage Manager, Gaffer, Lighting Designer], related: [Audiovisual Technician, Sound Engineer, Set Designer], skills: [Stage Lighting, Stage Management, Rigging, Live Sound, Working at Height] }
  Talent Agent: { names: [Artist Manager, Booking Agent, Literary Agent, Casting Director, Sports Agent], related: [Producer, Public Relations Specialist, Account Manager], skills: [Contract Negotiation, Talent Scouting, Relationship Building, Public Relations, Business Development] }
