Web languages:
  JavaScript: [JS, ECMAScript]
  TypeScript: []
  HTML: [HTML5]
  CSS: [CSS3]
  Sass: [SCSS]
  Tailwind CSS: [Tailwind]
  Bootstrap: []

Front-end frameworks:
  React: [React.js, ReactJS]
  Angular: []
  AngularJS: []
  Vue.js: [Vue, VueJS]
  Svelte: []
  Next.js: [NextJS]
  Nuxt: []
  Redux: []
  jQuery: []
  Webpack: []
  Vite: []

JVM:
  Java: []
  Kotlin: []
  Scala: []
  Spring Boot: [SpringBoot]
  Spring Framework: []
  Hibernate: []
  Maven: []
  Gradle: []
  Clojure: []
  Groovy: []

Microsoft development:
  "C#": [C Sharp]
  ".NET": [dotnet, ".NET Core"]
  ASP.NET: []
  Entity Framework: []
  VB.NET: []
  Blazor: []
  WPF: []

Systems languages:
  C: []
  C++: [cpp]
  Rust: []
  Go: [Golang]
  Assembly Language: []
  CUDA: []

Scripting languages:
  Python: []
  Ruby: []
  PHP: []
  Perl: []
  Lua: []
  Elixir: []

Server frameworks:
  Node.js: [NodeJS]
  Express.js: [ExpressJS]
  NestJS: []
  Django: []
  Flask: []
  FastAPI: []
  Ruby on Rails: [RoR]
  Laravel: []
  Symfony: []

Mobile:
  Swift: []
  SwiftUI: []
  Objective-C: []
  iOS Development: [iOS]
  Android Development: [Android]
  Jetpack Compose: []
  React Native: []
  Flutter: []
  Dart: []
  Xcode: []

Services:
  REST APIs: [RESTful, REST API]
  GraphQL: []
  gRPC: []
  Microservices: []
  API Design: []
  Distributed Systems: []
  Software Architecture: [system design]
  OAuth: []

Messaging:
  Kafka: [Apache Kafka]
  RabbitMQ: []
  Amazon SQS: [SQS]
  MuleSoft: []

Programming practice:
  Software Development: [software engineering]
  Object-Oriented Programming: [OOP]
  Algorithms: []
  Data Structures: []
  Design Patterns: []
  Code Review: []
  Debugging: []
  Test-Driven Development: [TDD]

Version control:
  Git: []
  GitHub: []
  GitLab: []
  Bitbucket: []
  Subversion: [SVN]

Testing:
  Test Automation: [automated testing]
  Manual Testing: []
  Unit Testing: []
  Regression Testing: []
  Performance Testing: [load testing]
  Test Planning: []
  API Testing: []
  ISTQB: []

Test tools:
  Selenium: []
  Cypress: []
  Playwright: []
  Jest: []
  JUnit: []
  pytest: []
  Postman: []
  JMeter: []
  Appium: []

Embedded:
  Embedded Systems: []
  Firmware: []
  RTOS: []
  Microcontrollers: []
  Embedded Linux: []
  CAN Bus: []
  IoT: [Internet of Things]

Games:
  Unity: [Unity3D]
  Unreal Engine: []
  Godot: []
  Game Design: []
  Level Design: []
  OpenGL: []
  Shader Programming: []

Content platforms:
  WordPress: []
  Drupal: []
  Webflow: []
  Content Management Systems: []
  Adobe Experience Manager: [AEM]

Blockchain:
  Blockchain: []
  Solidity: []
  Smart Contracts: []
  Cryptography: []

Mainframe:
  COBOL: []
  JCL: []
  z/OS: []
  CICS: []

Product:
  Product Management: []
  Product Strategy: []
  Product Roadmapping: []
  User Stories: []
  Backlog Management: []
  Product Discovery: []
  Product Analytics: []

Agile:
  Agile: [agile methodologies]
  Scrum: []
  Kanban: []
  Scaled Agile Framework: [Scaled Agile]
  Jira: []
  Certified ScrumMaster: []
