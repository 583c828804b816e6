- code: northeast
  label: Northeast
  states:
    CT: Connecticut
    ME: Maine
    MA: Massachusetts
    NH: New Hampshire
    NY: New York
    RI: Rhode Island
    VT: Vermont
- code: mid_atlantic
  label: Mid-Atlantic
  states:
    DE: Delaware
    DC: District of Columbia
    MD: Maryland
    NJ: New Jersey
    PA: Pennsylvania
    VA: Virginia
    WV: West Virginia
- code: southeast
  label: Southeast
  states:
    AL: Alabama
    AR: Arkansas
    FL: Florida
    GA: Georgia
    KY: Kentucky
    LA: Louisiana
    MS: Mississippi
    NC: North Carolina
    PR: Puerto Rico
    SC: South Carolina
    TN: Tennessee
- code: midwest
  label: Midwest
  states:
    IL: Illinois
    IN: Indiana
    IA: Iowa
    KS: Kansas
    MI: Michigan
    MN: Minnesota
    MO: Missouri
    NE: Nebraska
    ND: North Dakota
    OH: Ohio
    SD: South Dakota
    WI: Wisconsin
- code: southwest
  label: Southwest
  states:
    AZ: Arizona
    NM: New Mexico
    OK: Oklahoma
    TX: Texas
- code: mountain
  label: Mountain
  states:
    CO: Colorado
    ID: Idaho
    MT: Montana
    NV: Nevada
    UT: Utah
    WY: Wyoming
- code: pacific
  label: Pacific
  states:
    AK: Alaska
    CA: California
    HI: Hawaii
    OR: Oregon
    WA: Washington
