Shop floor:
  Retail Sales: []
  Cash Handling: []
  Point of Sale: [POS, EPOS, cash register]
  Stock Replenishment: [shelf stocking]
  Product Knowledge: []
  Returns Processing: []
  Clienteling: []
  Product Demonstration: []

Running stores:
  Store Operations: []
  Retail Management: []
  Visual Merchandising: []
  Merchandising: []
  Planograms: []
  Loss Prevention: []
  Retail Buying: []
  Assortment Planning: []

Online trade:
  E-Commerce: [ecommerce]
  Shopify: []
  Magento: [Adobe Commerce]
  WooCommerce: []
  Amazon Seller Central: []
