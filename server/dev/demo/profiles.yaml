# Made-up profile content, by student name. stats maps a label to [last season, the one before].
Maya Torres:
  school: Riverside High School
  positions: [Midfielder]
  gpa: 3.80
  bio: I'm a two-footed center mid who loves switching play under pressure. I captain Riverside United's U17s and referee under-8 games on weekends. I want to study biology somewhere with cold mornings.
  stats: { Assists: ["14", "9"], Goals: ["8", "5"], Minutes: ["1,640", "1,210"] }
  events: [Desert showcase opener, District match against Westlake, State Cup quarterfinal]
Leo Torres:
  school: Riverside Middle School
  positions: [Backstroke]
  stats: { 50 back (SCY): ["33.48", "36.10"] }
Jordan Ellis:
  school: Northside High School
  positions: [Tenor, Tap, Jazz]
  gpa: 3.65
  bio: I found the stage running lights in seventh grade and never left. Happiest in a tap number with a key change.
  credits:
    - [Seymour, "Little Shop of Horrors, Northside Youth Theatre"]
    - [Cosmo Brown, "Singin' in the Rain, Northside High School"]
    - [Jack, "Into the Woods, Miami Valley Players"]
    - [Dance captain, "Newsies, Northside Youth Theatre"]
    - [George Gibbs, "Our Town, Northside High School"]
    - [Ensemble, "Anything Goes, Miami Valley Players"]
    - [Light board operator, "Annie, Northside Middle School"]
  awards: ["Best Actor nominee, Miami Valley high school theatre awards", Superior rating at the state thespian festival]
  events: [Unified auditions, Crazy for You opening night]
Imani Brooks:
  school: Ocmulgee High School
  positions: [Goalkeeper]
  gpa: 3.92
  bio: My back line says they can hear me from the parking lot. I play high, claim crosses and start attacks with either foot. Pre-med is the plan.
  stats: { Shutouts: ["11", "7"], Save rate: [84%, 79%], Height: [5'11", 5'10"] }
  awards: [All-State goalkeeper, Region Golden Glove]
  events: [Southeast college showcase, Region final]
Sofia Lindqvist:
  school: Lakeshore High School
  positions: [Forward]
  gpa: 3.55
  bio: I grew up playing indoors six months a year, so tight spaces feel like home. I press first and celebrate later.
  stats: { Goals: ["22", "15"], Assists: ["6", "8"] }
  awards: [Conference top scorer]
  events: [Northern Lights winter cup]
Priya Raman:
  school: Sierra Vista High School
  positions: [Defender]
  gpa: 4.42
  bio: Left-footed center back. I'd rather read a pass than make a slide tackle. I built the spreadsheet our team uses for set pieces, and I want to study data science.
  stats: { Shutouts: ["13", "10"], Goals: ["4", "2"] }
  awards: [First Team All-League defender, Scholar-Athlete of the Year]
  events: [Pacific showcase pool play]
Amara Diallo:
  school: Eastside Academy
  positions: [Forward, Midfielder]
  gpa: 3.71
  bio: I play on either wing and want the ball one-on-one. I speak French and Pulaar at home and translate for new families at our club.
  stats: { Goals: ["17", "12"], Assists: ["11", "7"] }
  awards: [District Offensive MVP]
  events: [Desert showcase opener, State Cup quarterfinal]
Chloe Nguyen:
  school: Brushy Creek High School
Riley Novak:
  school: Riverside High School
  positions: [Goalkeeper]
  gpa: 3.34
  bio: I switched from volleyball to goalkeeper at 13 and still love a full-stretch dive. I saved three penalties in last year's playoffs.
  stats: { Shutouts: ["9", "4"], Save rate: [81%, 74%] }
  awards: [Playoff MVP]
  events: [State Cup quarterfinal]
Zoe Park:
  school: Cedar Ridge High School
  positions: [Defender]
  gpa: 3.88
  bio: Overlapping right back with a long throw. I run the 800 in spring, which is why I'm still overlapping in the 85th minute.
  stats: { Assists: ["7", "3"] }
Camila Reyes:
  school: Blanco River High School
  positions: [Midfielder, Defender]
  gpa: 3.47
  bio: Holding midfielder, three-year starter and still uncommitted. I came back from an ACL tear stronger and a lot more interested in physical therapy.
  stats: { Tackles won: ["74", "31"], Assists: ["5", "2"] }
  awards: [Comeback Player of the Year]
  events: [Senior showcase]
Harper Quinn:
  positions: [Forward]
  stats: { Goals: ["9", "6"] }
Mateo Álvarez:
  school: Blackland High School
  positions: [Midfielder]
  gpa: 3.12
  bio: I learned the game playing futsal with my uncles. I take our free kicks and stay after practice to hit 30 more.
  stats: { Assists: ["16", "10"], Goals: ["10", "7"] }
  awards: [Second Team All-District]
  events: [Lone Star invitational]
Kwame Asante:
  school: Eastside Academy
  positions: [Defender]
  gpa: 3.60
  stats: { Height: [6'2", 6'0"], Shutouts: ["8", "5"] }
Eli Rosenberg:
  school: San Gabriel High School
  positions: [Goalkeeper]
  gpa: 3.95
  bio: Calm keeper, loud organizer. I coach our club's youngest goalkeepers and plan to study engineering at a school where I can do both.
  stats: { Shutouts: ["12", "9"], Save rate: [83%, 80%] }
  awards: [Academic All-State]
  events: [Senior showcase]
Diego Fuentes:
  school: Onion Creek High School
  positions: [Forward]
  bio: Target forward who likes bringing teammates into play as much as scoring.
  stats: { Goals: ["13", "8"] }
Marcus Bell:
  school: Bluff City High School
  positions: [Point guard]
  gpa: 3.28
  bio: Pass-first guard who picks up full court. I open the gym at six for anyone who wants shots before class.
  stats: { Assists per game: ["7.2", "5.1"], Points per game: ["14.8", "10.3"], Height: [6'1", 6'0"] }
  awards: [All-Metro Second Team, Holiday classic MVP]
  events: [District semifinal, Spring live period]
Tasha Greene:
  school: Harbor View High School
  positions: [Power forward, Center]
  gpa: 3.74
  bio: Rebounding is a decision, and I make it every trip. I added a corner three this season. I want to study social work.
  stats: { Rebounds per game: ["11.4", "9.0"], Points per game: ["17.1", "12.6"], Height: [6'2", 6'2"] }
  awards: [City Player of the Year]
  events: [City championship]
Caleb Whitehorse:
  school: Ponderosa High School
  positions: [5K]
  gpa: 3.81
  bio: I run at sunrise like my grandfather did, at 7,000 feet. The harder the course, the better I place.
  stats: { 5K: ["15:48", "16:39"], State place: [6th, 27th] }
  awards: [All-State cross country]
  events: [Desert distance classic]
Nia Campbell:
  school: Bayshore High School
  positions: [Sprints, Hurdles]
  gpa: 3.58
  bio: I tried the 400 hurdles on a dare and made the state final eight weeks later. I anchor our relay and want to study journalism.
  stats: { 400 m hurdles: ["1:01.84", "1:04.20"], 400 m (FAT): ["55.92", "57.35"] }
  awards: ["State runner-up, 400 m hurdles"]
  events: [Gulf Coast relays, District championships]
Tyler Kowalski:
  school: Presque Isle High School
  positions: [Linebacker]
  gpa: 3.05
  bio: Inside linebacker who makes the calls and rarely misses a tackle. I work summers with my dad's roofing crew.
  stats: { Tackles: ["112", "78"], 40-yard dash: [4.74 sec, 4.90 sec], Weight: [218 lb, 201 lb] }
  awards: [First Team All-Region linebacker]
  events: [Spring combine]
Sione Tuala:
  school: Wasatch Peak High School
  positions: [Offensive line]
  gpa: 3.40
  bio: Left tackle, heavyweight wrestler and bass in the school choir. I gave up one sack all season and still think about it.
  stats: { Height: [6'5", 6'4"], Weight: [295 lb, 280 lb], Shuttle: [4.78 sec, 4.95 sec] }
  awards: [All-State offensive line]
Hannah Weiss:
  school: Prairie View High School
  positions: [Setter]
  gpa: 3.97
  bio: I run a fast offense and set the middle from anywhere. My hitters get the credit, which is how I like it.
  stats: { Assists per set: ["10.2", "8.4"], Height: [5'10", 5'9"] }
  awards: [All-Tournament Team at state]
  events: [Heartland qualifier]
Leilani Kahale:
  school: Hilo Bay High School
  positions: [Butterfly, Individual medley]
  gpa: 3.86
  bio: I train in the pool on weekdays and the ocean on Sundays. Underwaters are my best weapon. I hope to study marine science.
  stats: { 100 fly (SCY): ["55.61", "57.40"], 200 IM (SCY): ["2:05.18", "2:09.77"] }
  awards: ["State champion, 100 fly"]
  events: [State championships]
Owen Fitzgerald:
  school: Seven Hills High School
  positions: [Left-handed pitcher, Outfield]
  gpa: 3.51
  bio: Lefty with three pitches for strikes and a changeup I'll throw in any count. I keep a notebook on every hitter.
  stats: { Pitch speed: [86 mph, 81 mph], ERA: ["1.88", "2.95"] }
  awards: [League All-Star]
  events: [New England prospect showcase]
Gabriela Souza:
  school: Green Country High School
  positions: [Shortstop]
  gpa: 3.63
  bio: Slap-hitting shortstop who takes the extra base. I stole 31 last spring and was caught once.
  stats: { Batting average: [".452", ".381"], Home to first: [2.74 sec, 2.86 sec] }
  events: [Spring kickoff tournament]
Arjun Mehta:
  school: Triangle Prep
  positions: [Singles, Doubles]
  gpa: 4.61
  bio: Counterpuncher in singles, net rusher in doubles. I run a free Saturday clinic with donated rackets and plan to study economics.
  stats: { UTR: ["10.42", "9.31"], Singles record: [26–3, 21–6] }
  awards: [State doubles champion]
  events: [Southern level 3]
Freya Olsen:
  school: Commencement Bay High School
  positions: [Port, Sculler]
  gpa: 3.78
  bio: I stroke our varsity eight and scull all summer. I like the third 500, when everyone else starts to bargain.
  stats: { 2K erg: ["7:12.6", "7:34.0"], Height: [6'0", 5'11"] }
  awards: ["Regional gold, varsity eight"]
  events: [Northwest junior championships]
Wyatt Dunn:
  school: Story County High School
  positions: [Folkstyle, Freestyle]
  gpa: 3.19
  bio: Chores at five, practice at three. I score most of my points in the third period.
  stats: { Record: [41–4, 30–11], Weight class: [157 lb, 144 lb], State place: [2nd, 7th] }
  awards: [State runner-up at 157]
  events: [State tournament]
Zoë Laurent:
  school: Acadiana Arts Academy
  positions: [Ballet, Pointe, Contemporary]
  gpa: 3.84
  bio: I grew up between ballet class and zydeco dances, and both show in my musicality. I'm looking for a program with a big repertory.
  credits: [[Dewdrop, "The Nutcracker, Acadiana Youth Ballet"], [Soloist, Spring repertory concert]]
  awards: [Summer intensive merit scholarship]
  events: [Coppélia]
Malik Thompson:
  school: Ironbound Arts High School
  positions: [Hip-hop, Modern, Choreography]
  gpa: 3.22
  bio: I started in Jersey club battles and met Horton technique at 15. Last spring I set a piece on 12 dancers about my bus route.
  credits: [[Choreographer, "Route 25, spring dance concert"], [Company member, Brick City Youth Dance]]
  awards: [State teen arts choreography award]
  events: [Senior choreography showcase]
Elena Petrova:
  school: Lakefront High School
  positions: [Cello]
  gpa: 3.93
  bio: My quartet has rehearsed every Friday for four years. I love Shostakovich, new music and being the bass line.
  credits: [[Principal cello, North Shore Youth Symphony], [Cellist, Sheridan Quartet]]
  awards: [Youth symphony concerto competition winner]
  events: [Elgar concerto with the youth symphony]
Theo Nakamura:
  school: Bridgetown High School
  positions: [Directing, Editing]
  gpa: 3.46
  bio: I make short documentaries about people who fix things. My last subject repairs typewriters and now sends me letters.
  credits: [[Director and editor, Carriage Return], [Cinematographer, Low Tide]]
  awards: ["Best Documentary, Northwest student film festival"]
  events: [Carriage Return screening]
Aaliyah Carter:
  school: Woodward School of the Arts
  positions: [Soprano, Classical, Jazz]
  gpa: 3.69
  bio: Gospel taught me to mean it and Mozart is teaching me to float it. I want to sing art songs by Black American composers for as many people as I can.
  credits: [[Second Spirit, "The Magic Flute, Motor City Youth Opera"], [Soloist, Winter choral concert]]
  awards: [All-State Honors Choir]
  events: [Senior recital]
Inés Navarro:
  school: Sangre de Cristo High School
  positions: [Painting, Printmaking]
  gpa: 3.57
  bio: I paint the desert at the hours when nobody is looking at it, with pigments I grind from roadside clay.
  credits: [[Exhibiting artist, "New Voices, Railyard Community Gallery"], [Mural assistant, Acequia Trail underpass]]
  awards: ["Regional Gold Key, painting"]
  events: [Youth print fair]
Samir Haddad:
  school: Rouge River High School
  positions: [Classical, Comedy, Improv]
  gpa: 3.38
  bio: I act in English and Arabic and get laughs in both. Playing Mercutio taught me that the funny one can break your heart.
  credits: [[Mercutio, Romeo and Juliet], [Founding member, Late Bell improv troupe]]
  events: [The Government Inspector]
Wren Gallagher:
  school: Champlain Valley School
  positions: [Poetry, Playwriting]
  gpa: 3.90
  bio: I write poems on the ferry and plays at the kitchen table. Most of them are about weather, or pretend to be.
  credits: [[Playwright, "Mud Season, young playwrights festival"], [Editor, Thaw literary magazine]]
  awards: ["Regional Gold Key, poetry"]
Daniel Cho:
  school: Orchard Hills High School
  positions: [Film and game scoring, Electronic]
  gpa: 4.25
  bio: I write for string quartet and a synthesizer I soldered myself. I've scored four student films and one very small video game.
  credits: [[Composer, Low Tide], [Composer and sound designer, Moth Post]]
  awards: [State young composers award]
  events: [New music night premiere]
Ruby Castellanos:
  school: Lake Eola High School
  positions: [Mezzo-soprano, Belt, Jazz]
  gpa: 3.49
  bio: Character belter with a soft spot for the best friend's song. I also build wigs for our whole cast.
  credits: [[Nina, In the Heights], [Little Red, Into the Woods], [Wig crew head, Hairspray]]
  awards: [Critics' Choice at the district thespian festival]
  events: [Spring musical opening night]
Felix Adeyemi:
  school: Mile High Academy
  positions: [Documentary, Portrait]
  gpa: 3.31
  bio: I've spent a year photographing barbershops along one avenue. Everyone who sits for me gets a print.
  credits: [[Photographer, "Next Chair, central library exhibition"], [Photo editor, The Summit student newspaper]]
Mina Farouk:
  school: James River Arts Center
  positions: [2D animation, Storyboarding]
  gpa: 3.76
  bio: I animate by hand, twelve drawings a second, mostly birds with opinions. I want to become a story artist.
  credits: [[Director and animator, Pigeon Court], [Character animator, Moth Post]]
  awards: [Audience award at the student animation festival]
